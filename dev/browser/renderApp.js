import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { launchApp } from '../../src/Controller/launchApp';
import { installShareFallback } from './standIns/shareSheet';

export function renderApp(services) {
  installShareFallback();
  const { store } = launchApp(services);
  const BrowserApp = () => <App services={services} store={store} />;

  AppRegistry.registerComponent(appName, () => BrowserApp);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}
