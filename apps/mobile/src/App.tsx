import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AuthProvider } from './auth/AuthProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { useLinkListener } from './navigation/pendingLink';
import { type Services, ServicesContext } from './platform/services';
import { CrashScreen } from './screens/CrashScreen';
import { useDeviceStateListeners } from './sync/deviceState';
import { ThemeProvider } from './theme';
import { UiProvider } from './ui';
import { UserScope } from './UserScope';

// `AppNavigation` or `CrashScreen` hides it.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  useDeviceStateListeners();
  useLinkListener();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AuthProvider>
                <UserScope>
                  <UiProvider>
                    <AppNavigation />
                  </UiProvider>
                </UserScope>
              </AuthProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
