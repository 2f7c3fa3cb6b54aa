import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Navigator } from './navigation/Navigator';
import type { Services } from './services/types';
import { createStore } from './store/createStore';
import { flushChangesWithoutYielding } from './store/persistence/autosave';
import { OverlayProvider, ToastHost } from './views/components';
import { ServicesContext } from './views/ServicesContext';
import { RecoveryScreen } from './views/shell/RecoveryScreen';
import { SaveFailureBanner } from './views/shell/SaveFailureBanner';
import { StartupGate } from './views/shell/StartupGate';
import { ThemeProvider } from './views/shell/ThemeProvider';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') store.dispatch(flushChangesWithoutYielding());
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <StartupGate>
                  <ErrorBoundary FallbackComponent={RecoveryScreen}>
                    <OverlayProvider>
                      <SaveFailureBanner>
                        <Navigator />
                      </SaveFailureBanner>
                      <ToastHost />
                    </OverlayProvider>
                  </ErrorBoundary>
                </StartupGate>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
