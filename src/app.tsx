import type { LinkingOptions } from '@react-navigation/native';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './navigator';
import type { Ports } from './ports/ports';
import { StartFailureScreen } from './screens/recovery/start-failure-screen';
import { getCategoriesQuery, getSettingsQuery } from './screens/shared/queries';
import { createQueryClient } from './screens/shared/query-client';
import type { RouteParams } from './screens/shared/routes';
import { ServicesContext } from './screens/shared/services';
import { useAppTheme } from './ui/theme';
import { ToastHost } from './ui/toast';
import { startApp } from './workflows/start-app';

interface AppProps {
  ports: Ports;
  linking?: LinkingOptions<RouteParams>;
}

function StartedApp({ ports, linking }: AppProps) {
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: async ({ client }) => {
      const services = await startApp(ports);
      await client.fetchQuery(getSettingsQuery(services.db));
      await client.fetchQuery(getCategoriesQuery(services.db));
      return services;
    },
    structuralSharing: false,
    throwOnError: false,
  });
  if (startup.isPending) return null;
  if (startup.isError) {
    return <StartFailureScreen error={startup.error} onRetry={() => void startup.refetch()} />;
  }
  return (
    <ServicesContext value={startup.data}>
      <Portal.Host>
        <Navigator linking={linking} />
      </Portal.Host>
    </ServicesContext>
  );
}

export function App(props: AppProps) {
  const { palette, paperTheme } = useAppTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.desk }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme}>
              <StatusBar />
              <StartedApp {...props} />
              <ToastHost />
            </PaperProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
