import 'react-native-gesture-handler';
import once from 'lodash/once';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './device/createDeviceServices';
import { registerNotifierTasks } from './device/push/notifier';
import { launchApp } from './src/Controller/launchApp';

const services = createDeviceServices();
// Android also loads the bundle to report a dismissed notification, which launches nothing.
const launchOnce = once(() => launchApp(services));

registerNotifierTasks({ onDutyStart: launchOnce });

AppRegistry.registerComponent(appName, () => {
  const { store } = launchOnce();
  return () => <App services={services} store={store} />;
});
