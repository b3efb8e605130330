import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AdjustScreen } from './screens/adjust/adjust-screen';
import { CaptureScreen } from './screens/capture/capture-screen';
import { CategoriesScreen } from './screens/categories/categories-screen';
import { DetailScreen } from './screens/detail/detail-screen';
import { ExportScreen } from './screens/export/export-screen';
import { BatchScreen } from './screens/imports/batch-screen';
import { ImportScreen } from './screens/imports/import-screen';
import { IncomingFilesListener } from './screens/imports/incoming-files-listener';
import { ListScreen } from './screens/list/list-screen';
import { ScreenErrorBoundary } from './screens/recovery/screen-error-boundary';
import { RestoreScreen } from './screens/restore/restore-screen';
import { ReviewQueueScreen } from './screens/review/review-queue-screen';
import { ReviewScreen } from './screens/review/review-screen';
import { SettingsScreen } from './screens/settings/settings-screen';
import { useCategories, useSettings } from './screens/shared/queries';
import type { RouteParams } from './screens/shared/routes';
import { SummaryScreen } from './screens/summary/summary-screen';
import { useAppTheme } from './ui/theme';

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator({ linking }: { linking?: LinkingOptions<RouteParams> }) {
  const { navigationTheme } = useAppTheme();
  // Subscribing here keeps both queries loaded, so that no screen suspends on them.
  useSettings();
  useCategories();
  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <Stack.Navigator
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        screenOptions={{
          headerShadowVisible: false,
          headerTitleStyle: { fontFamily: 'System', fontWeight: '600' },
          headerBackButtonDisplayMode: 'minimal',
          headerBackButtonMenuEnabled: false,
          // From iOS 26 the back swipe starts anywhere, which would conflict with pagers.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="List" component={ListScreen} options={{ title: 'Receipts' }} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        {/* A drag of a left corner must not start the back swipe. */}
        <Stack.Screen name="Adjust" component={AdjustScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Detail" component={DetailScreen} options={{ title: 'Receipt' }} />
        <Stack.Screen
          name="Batch"
          component={BatchScreen}
          options={{ title: 'Several receipts' }}
        />
        <Stack.Screen name="Import" component={ImportScreen} options={{ title: 'Add a file' }} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} options={{ title: '' }} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
      <IncomingFilesListener />
    </NavigationContainer>
  );
}
