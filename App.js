import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ServicesContext } from './src/Context/ServicesContext';
import { ThemeProvider } from './src/Context/ThemeContext';
import ConfirmProvider from './src/Control/ConfirmProvider';
import DoubleTapGuard from './src/Control/DoubleTapGuard';
import ToastHost from './src/Control/ToastHost';
import Navigator from './src/Navigator';
import { selectThemeMode } from './src/Redux/selectors';

const ThemedApp = () => {
  const themeMode = useSelector(selectThemeMode);

  return (
    <ThemeProvider mode={themeMode}>
      <ConfirmProvider>
        <Navigator />
      </ConfirmProvider>
      <ToastHost />
      <DoubleTapGuard />
    </ThemeProvider>
  );
};

/** `services` implements src/Context/serviceInterfaces.js, and `store` comes from launchApp. */
const App = ({ services, store }) => (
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

export default App;
