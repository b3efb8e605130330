import type { FailedFile } from '../../model/pending-import';
import type { PageProgress } from './import-job';

/** What the queue knows beyond the database. It is lost when the app stops. */
export interface QueueState {
  /** The files that have been handed in but are not on disk yet. */
  unsavedCount: number;
  /** The files that have entered the queue since it was last empty. */
  totalCount: number;
  /** True from the first waiting file until the queue is empty, stopped or paused. */
  isReading: boolean;
  isStopped: boolean;
  /** Why the queue stopped itself, in the user's words. */
  stopMessage: string | null;
  /** The position within the PDF that is being read. */
  pageProgress: PageProgress | null;
  /** The files that could not be saved, and so have no draft. */
  rejectedFiles: FailedFile[];
  /** Increases whenever the queue has changed stored receipts. */
  revision: number;
}

export const INITIAL_QUEUE_STATE: QueueState = {
  unsavedCount: 0,
  totalCount: 0,
  isReading: false,
  isStopped: false,
  stopMessage: null,
  pageProgress: null,
  rejectedFiles: [],
  revision: 0,
};

/** An observable `QueueState`, in the shape that `useSyncExternalStore` expects. */
export class QueueStore {
  protected state = INITIAL_QUEUE_STATE;
  private readonly listeners = new Set<() => void>();

  getState = () => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected setState(changes: Partial<QueueState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  protected incrementRevision(): void {
    this.setState({ revision: this.state.revision + 1 });
  }
}
