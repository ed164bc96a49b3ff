import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { StoresProvider } from './providers/StoresProvider';
import { UserDataProvider } from './providers/UserDataProvider';
import { SessionGate } from './screens/auth/SessionGate';
import type { AppServices } from './services/types';

/** Returns the root component. Each entry point hands in its own services. */
export function createApp(services: AppServices) {
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <StoresProvider>
              <AppearanceProvider>
                <UserDataProvider>
                  <SessionGate>
                    <AppNavigation />
                  </SessionGate>
                </UserDataProvider>
                <ToastHost />
              </AppearanceProvider>
            </StoresProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
