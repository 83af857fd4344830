import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';

export function renderApp(services) {
  const BrowserApp = () => <App services={services} />;

  AppRegistry.registerComponent(appName, () => BrowserApp);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}
