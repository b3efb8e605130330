import { useSyncExternalStore } from 'react';
import { getImportQueue } from '../../workflows/imports/import-queue';
import type { QueueState } from '../../workflows/imports/queue-state';
import { useServices } from './services';

export function useImportQueue() {
  return getImportQueue(useServices());
}

export function useImportQueueState(): QueueState {
  const { subscribe, getState } = useImportQueue();
  return useSyncExternalStore(subscribe, getState);
}
