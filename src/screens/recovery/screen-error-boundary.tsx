import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { DamagedDatabaseError } from '../../model/database-errors';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import type { AppNavigation } from '../shared/routes';
import { ErrorBoundary } from './error-boundary';

function ScreenFailure({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation<AppNavigation>();
  const queryClient = useQueryClient();

  // A cached error would be thrown again as soon as the screen is next rendered.
  useEffect(() => {
    void queryClient.resetQueries({ predicate: (query) => query.state.status === 'error' });
  }, [queryClient]);

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen couldn't be shown. Nothing that you saved was changed."
      >
        <Button label="Try again" onPress={onRetry} />
        {navigation.canGoBack() ? (
          <Button label="Back to receipts" variant="text" onPress={() => navigation.popToTop()} />
        ) : (
          <Button
            label="Back up in Settings"
            variant="text"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Replaces a screen that throws, and leaves the rest of the app usable. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary
      renderFallback={(error, resetBoundary) => {
        // `ServicesProvider` catches it and offers to save the images.
        if (error instanceof DamagedDatabaseError) throw error;
        return <ScreenFailure onRetry={resetBoundary} />;
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
