import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { SheetStackProvider } from '@/components/common/SheetStack';
import { TapLockProvider } from '@/components/common/TapLock';
import { ToastHost } from '@/components/common/Toast';
import { RestoreResultSheet } from '@/components/settings/RestoreResultSheet';
import { useAppLaunch } from '@/hooks/useAppLaunch';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/onboarding/CrashScreen';
import { RecoveryScreen } from '@/screens/onboarding/RecoveryScreen';
import type { RestoreResult } from '@/services/backup/restoreBackup';
import { logError, logRejection, openErrorLog } from '@/services/diagnostics/errorLog';
import type { Services } from '@/services/services';
import { FONT_ASSETS } from '@/theme/typography';

void logRejection('keep splash screen', SplashScreen.preventAutoHideAsync());

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const { launch, retryLaunch } = useAppLaunch(services);
  const [restoreResult, setRestoreResult] = useState<RestoreResult | null>(null);
  const isReady = (areFontsLoaded || fontError !== null) && launch.phase !== 'launching';

  useEffect(() => openErrorLog(services.keyValueStorage), [services]);
  useEffect(() => {
    if (fontError) logError('load fonts', fontError);
  }, [fontError]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <KeyboardProvider>
          <ServicesContext value={services}>
            <TapLockProvider>
              <SheetStackProvider>
                <ToastHost>
                  {launch.phase === 'ready' ? (
                    <StoreProvider store={launch.store}>
                      <ErrorBoundary
                        FallbackComponent={CrashScreen}
                        onError={(error) => logError('render screen', error)}
                      >
                        <RootNavigator />
                      </ErrorBoundary>
                      {restoreResult && (
                        <RestoreResultSheet
                          result={restoreResult}
                          onClose={() => setRestoreResult(null)}
                        />
                      )}
                    </StoreProvider>
                  ) : (
                    <RecoveryScreen
                      errorCode={launch.errorCode}
                      onRetry={retryLaunch}
                      onRestored={setRestoreResult}
                    />
                  )}
                </ToastHost>
              </SheetStackProvider>
            </TapLockProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
