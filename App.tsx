import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {CrashGuard} from './src/app/providers/CrashGuard';
import {LanguageProvider} from './src/app/providers/LanguageProvider';
import {useStartUp} from './src/app/providers/useStartUp';
import {SessionGate} from './src/app/SessionGate';
import {queryClient} from './src/services/api/queryClient';
import type {Services} from './src/services/services';
import {Overlays} from './src/shared';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactElement {
  useStartUp(services);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="dark-content" />
      <LanguageProvider>
        <CrashGuard>
          <QueryClientProvider client={queryClient}>
            <SessionGate />
          </QueryClientProvider>
          <Overlays />
        </CrashGuard>
      </LanguageProvider>
    </SafeAreaProvider>
  );
}
