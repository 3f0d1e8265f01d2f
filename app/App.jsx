import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { WritingRoot } from '@/Components/Common';
import { Trouble } from '@/Components/Navigation/Trouble';
import { PurchaseGate } from '@/Components/Profile/PurchaseGate';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { useLaunch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';

import { RootNavigator } from './navigation/RootNavigator';

preventAutoHideAsync();

export function App({ platform }) {
  const { services, queryClient, error, retry } = useLaunch(platform);
  const fontsReady = useBundledFonts();
  const ready = fontsReady && Boolean(services ?? error);

  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <WritingRoot>
          {error ? (
            <Trouble
              reason={error.code === 'newerDatabase' ? error.code : 'launch'}
              onRetry={retry}
            />
          ) : (
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <PurchaseGate>
                  <RootNavigator />
                </PurchaseGate>
              </QueryClientProvider>
            </ServicesContext>
          )}
        </WritingRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
