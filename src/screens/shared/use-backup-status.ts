import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getBackupStatus } from '../../storage/backup-status';
import { useSettings } from './queries';
import { useServices } from './services';

/** Undefined while it loads. */
export function useBackupStatus() {
  const { db } = useServices();
  const { lastBackupAt } = useSettings();
  return useQuery({
    queryKey: ['receipts', 'backup-status', lastBackupAt],
    queryFn: () => getBackupStatus(db),
    placeholderData: keepPreviousData,
  }).data;
}
