import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ServicesContext } from './src/Context/ServicesContext';
import { ThemeProvider } from './src/Context/ThemeContext';
import { assertServices } from './src/Context/serviceInterfaces';
import ConfirmProvider from './src/Control/ConfirmProvider';
import ToastHost from './src/Control/ToastHost';
import { startApp } from './src/Controller/startApp';
import Navigator from './src/Navigator';
import { createStore } from './src/Redux/createStore';
import { selectThemeMode } from './src/Redux/selectors';

const ThemedApp = () => {
  const themeMode = useSelector(selectThemeMode);

  return (
    <ThemeProvider mode={themeMode}>
      <ConfirmProvider>
        <Navigator />
      </ConfirmProvider>
      <ToastHost />
    </ThemeProvider>
  );
};

/** `services` implements src/Context/serviceInterfaces.js. */
const App = ({ services }) => {
  const [store] = useState(() => {
    assertServices(services);
    return createStore(services);
  });

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemedApp />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
