import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from './src/adapters';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { iconFontAssets } from './src/components/common/Icon';
import { AdaptersContext } from './src/context/AdaptersContext';
import { SessionProvider } from './src/context/SessionContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { useDeviceEvents } from './src/hooks/common/useDeviceEvents';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { fontAssets } from './src/theme/typography';

export function App({ adapters }: { adapters: Adapters }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  useDeviceEvents(adapters.connectivity);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <ThemeProvider>
            <ErrorBoundary>
              <ToastProvider>
                <SessionProvider>
                  {(areFontsLoaded || fontError) && <RootNavigator />}
                </SessionProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
