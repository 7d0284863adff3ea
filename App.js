import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import AppContent from './src/app/AppContent';
import ThemeProvider from './src/app/ThemeProvider';
import ErrorBoundary from './src/components/ErrorBoundary';
import {ServicesContext} from './src/components/ServicesContext';
import {FormattersProvider} from './src/components/useFormatters';
import {CrashScreen} from './src/views/start/FailureScreens';

/** `nativeViews` is {CameraView, MapView, QrScannerView}. */
const App = ({runtime, nativeViews}) => {
  const services = useMemo(() => ({...runtime.viewServices, nativeViews}), [runtime, nativeViews]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={runtime.i18n}>
            <Provider store={runtime.store}>
              <ServicesContext value={services}>
                <ThemeProvider>
                  <FormattersProvider>
                    <ErrorBoundary Fallback={CrashScreen}>
                      <AppContent />
                    </ErrorBoundary>
                  </FormattersProvider>
                </ThemeProvider>
              </ServicesContext>
            </Provider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
