import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {createStyleHook} from './src/assets/theme';
import {ServicesContext} from './src/components/ServicesContext';
import AppContent from './src/navigation/AppContent';
import ErrorBoundary from './src/views/start/ErrorBoundary';

/** `nativeViews` is {CameraView, MapView, QrScannerView}. */
const App = ({runtime, nativeViews}) => {
  const styles = useStyles();
  const services = useMemo(() => ({...runtime.viewServices, nativeViews}), [runtime, nativeViews]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={runtime.i18n}>
            <Provider store={runtime.store}>
              <ServicesContext value={services}>
                <ErrorBoundary>
                  <AppContent />
                </ErrorBoundary>
              </ServicesContext>
            </Provider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const useStyles = createStyleHook(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));

export default App;
