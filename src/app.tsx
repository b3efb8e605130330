import type { LinkingOptions } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './navigator';
import type { Ports } from './ports/ports';
import { ServicesProvider } from './screens/recovery/services-provider';
import { createQueryClient } from './screens/shared/query-client';
import type { RouteParams } from './screens/shared/routes';
import { PAPER_SETTINGS } from './ui/paper-settings';
import { useAppTheme } from './ui/theme';
import { ToastHost } from './ui/toast';

interface AppProps {
  ports: Ports;
  linking?: LinkingOptions<RouteParams>;
}

export function App({ ports, linking }: AppProps) {
  const { palette, paperTheme } = useAppTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.desk }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <StatusBar />
              <ServicesProvider ports={ports}>
                <Portal.Host>
                  <Navigator linking={linking} />
                </Portal.Host>
              </ServicesProvider>
              <ToastHost />
            </PaperProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
