import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { DamagedDatabaseError } from '../../model/database-errors';
import type { Ports } from '../../ports/ports';
import { openApp } from '../../workflows/start-app';
import { getCategoriesQuery, getSettingsQuery } from '../shared/queries';
import { ServicesContext } from '../shared/services';
import { ErrorBoundary } from './error-boundary';
import { StartFailureScreen } from './start-failure-screen';

/** Lets the first screen load before the sweep competes for the database. */
const SWEEP_DELAY_MS = 2000;

interface ServicesProviderProps extends PropsWithChildren {
  ports: Ports;
}

/** Throws to the error boundary if the sweep finds damage. The next start retries other failures. */
function useOrphanSweep(removeOrphanedFiles: (() => Promise<void>) | undefined): void {
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (!removeOrphanedFiles) return;
    const timer = setTimeout(() => removeOrphanedFiles().catch(setError), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [removeOrphanedFiles]);
  if (error instanceof DamagedDatabaseError) throw error;
}

function StartedApp(props: ServicesProviderProps & { isSweepEnabled: boolean }) {
  const { ports, isSweepEnabled, children } = props;
  const { data: openedApp } = useQuery({
    queryKey: ['startup'],
    queryFn: async ({ client }) => {
      const app = await openApp(ports);
      await client.fetchQuery(getSettingsQuery(app.services.db));
      await client.fetchQuery(getCategoriesQuery(app.services.db));
      return app;
    },
    structuralSharing: false,
  });
  useOrphanSweep(isSweepEnabled ? openedApp?.removeOrphanedFiles : undefined);
  if (!openedApp) return null;
  return <ServicesContext value={openedApp.services}>{children}</ServicesContext>;
}

/** Starts the app and renders `children` once it runs, or says why it can't. */
export function ServicesProvider({ ports, children }: ServicesProviderProps) {
  const queryClient = useQueryClient();
  // A retry skips the sweep, so that the readable part of a damaged database stays usable.
  const [hasRetried, setHasRetried] = useState(false);
  return (
    <ErrorBoundary
      renderFallback={(error, resetBoundary) => (
        <StartFailureScreen
          ports={ports}
          error={error}
          onRetry={() => {
            queryClient.removeQueries();
            setHasRetried(true);
            resetBoundary();
          }}
        />
      )}
    >
      <StartedApp ports={ports} isSweepEnabled={!hasRetried}>
        {children}
      </StartedApp>
    </ErrorBoundary>
  );
}
