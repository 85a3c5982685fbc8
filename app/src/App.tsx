import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Entrance } from './navigation/Entrance';
import { IncomingLinks } from './navigation/IncomingLinks';
import { FormFactorProvider } from './shared/context/FormFactor';
import { queryClient } from './shared/queries/client';
import { savedCache } from './shared/queries/savedCache';
import { store } from './shared/redux/store';
import { PinnedScheme } from './view/assets/styles';
import { CrashScreen } from './view/screens/Crash';

export default function App() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <StoreProvider store={store}>
          <PersistQueryClientProvider client={queryClient} persistOptions={savedCache}>
            <KeyboardProvider>
              <FormFactorProvider>
                <PinnedScheme value={scheme}>
                  <RootSiblingParent>
                    <StatusBar barStyle="light-content" />
                    <IncomingLinks />
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <Entrance />
                    </ErrorBoundary>
                  </RootSiblingParent>
                </PinnedScheme>
              </FormFactorProvider>
            </KeyboardProvider>
          </PersistQueryClientProvider>
        </StoreProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
