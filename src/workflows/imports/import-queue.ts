import pLimit from 'p-limit';
import { getUserMessage, UserFacingError } from '../../model/errors';
import { MAX_BATCH_SIZE, type PendingImport } from '../../model/pending-import';
import type { PickedFile } from '../../ports/files';
import {
  countWaitingImports,
  findNextImport,
  getPendingImport,
  listFailedImports,
  requeueFailedImports,
} from '../../storage/pending-imports';
import { listUnreadDraftIds } from '../../storage/unread-drafts';
import { getPageLocks } from '../pages/page-locks';
import type { Services } from '../services';
import { attemptImport } from './attempt-import';
import { discardImport } from './discard-import';
import { ImportAbortedError } from './import-job';
import { INITIAL_QUEUE_STATE, QueueStore } from './queue-state';
import { readInterruptedDraft } from './read-interrupted-draft';
import { saveFileAsDraft, saveFilesAsDrafts } from './save-files';

/** A commit costs more than copying a photo. */
const FILES_PER_COMMIT = 10;

/** Reads the files in `pendingImports` one at a time. The table is the queue, so it survives restarts. */
class ImportQueue extends QueueStore {
  private readonly runExclusively = pLimit(1);
  private jobController = new AbortController();
  private pauseCount = 0;
  private unreadDraftIds: string[] = [];

  constructor(private readonly services: Services) {
    super();
  }

  /** Like `resume`, but also reads the drafts whose pages a crash or a restore left unread. */
  async start(): Promise<void> {
    try {
      this.unreadDraftIds = await listUnreadDraftIds(this.services.db);
      await this.resume();
    } catch (error) {
      this.stopOnError(error);
    }
  }

  /** Resolves once the queue is empty, stopped or paused. Never rejects. */
  async resume(): Promise<void> {
    this.setState({ isStopped: false, stopMessage: null });
    try {
      const waitingCount = await countWaitingImports(this.services.db);
      this.setState({ totalCount: Math.max(this.state.totalCount, waitingCount) });
      let hasMore = true;
      while (hasMore) hasMore = await this.runExclusively(() => this.readNext());
    } catch (error) {
      this.stopOnError(error);
    }
    this.setState({ isReading: false });
    await this.runExclusively(() => this.services.pdfConverter.terminate());
  }

  /** Resolves once no file is being read. The rest wait for `resume`, new files or a restart. */
  async stop(): Promise<void> {
    this.setState({ isStopped: true });
    this.jobController.abort();
    await this.runExclusively(() => {});
  }

  /** Stops, and forgets the state that is not in the database. */
  async reset(): Promise<void> {
    await this.stop();
    const { totalCount, stopMessage, rejectedFiles } = INITIAL_QUEUE_STATE;
    this.setState({ totalCount, stopMessage, rejectedFiles });
  }

  /** Reads no further file until `operation` has ended, and then resumes. */
  async runWhilePaused(operation: () => Promise<void>): Promise<void> {
    this.pauseCount += 1;
    try {
      if ((await countWaitingImports(this.services.db)) === 0) this.setState({ totalCount: 0 });
      await operation();
    } finally {
      this.pauseCount -= 1;
      this.incrementRevision();
      void this.resume();
    }
  }

  /** Saves `file` as a draft, without reading it, and returns the draft's id. */
  async saveFile(file: PickedFile): Promise<string> {
    const receiptId = await saveFileAsDraft(this.services, file);
    this.setState({ totalCount: this.state.totalCount + 1 });
    return receiptId;
  }

  /** Resolves once every file is a draft or is in `rejectedFiles`. Reading starts then. */
  async addFiles(files: PickedFile[]): Promise<void> {
    if (files.length > MAX_BATCH_SIZE) {
      await Promise.all(files.map((file) => file.release()));
      throw new UserFacingError(`Add up to ${MAX_BATCH_SIZE} receipts at a time. None were added.`);
    }
    this.setState({ unsavedCount: this.state.unsavedCount + files.length });
    await this.runWhilePaused(async () => {
      for (let index = 0; index < files.length; index += FILES_PER_COMMIT) {
        await this.saveFiles(files.slice(index, index + FILES_PER_COMMIT));
      }
    });
  }

  /** Reads one saved file ahead of the others. If that fails, the file and its draft are deleted. */
  async readNow(receiptId: string): Promise<void> {
    const { db, pdfConverter } = this.services;
    this.incrementRevision();
    await this.runExclusively(async () => {
      const pendingImport = await getPendingImport(db, receiptId);
      if (!pendingImport) return;
      try {
        await this.runJob(pendingImport);
        const failureMessage = (await getPendingImport(db, receiptId))?.failureMessage;
        if (failureMessage) throw new UserFacingError(failureMessage);
      } catch (error) {
        if (!(error instanceof ImportAbortedError))
          await discardImport(this.services, pendingImport);
        throw error;
      } finally {
        pdfConverter.terminate();
        this.incrementRevision();
      }
    });
  }

  retryFailedFiles(): Promise<void> {
    return this.runWhilePaused(() => requeueFailedImports(this.services.db));
  }

  async discardFailedFiles(): Promise<void> {
    for (const failedImport of await listFailedImports(this.services.db)) {
      await discardImport(this.services, failedImport);
    }
    this.setState({ rejectedFiles: [] });
    this.incrementRevision();
  }

  private async saveFiles(files: PickedFile[]): Promise<void> {
    const failedFiles = await saveFilesAsDrafts(this.services, files);
    this.setState({
      unsavedCount: this.state.unsavedCount - files.length,
      totalCount: this.state.totalCount + files.length - failedFiles.length,
      rejectedFiles: [...this.state.rejectedFiles, ...failedFiles],
    });
  }

  private stopOnError(error: unknown): void {
    if (error instanceof ImportAbortedError) return;
    this.setState({ isStopped: true, stopMessage: getUserMessage(error, 'Reading failed') });
  }

  /** Returns false when there is nothing to read for now. */
  private async readNext(): Promise<boolean> {
    if (this.state.isStopped || this.pauseCount > 0) return false;
    const unreadDraftId = this.unreadDraftIds.shift();
    if (unreadDraftId === undefined) {
      const { capturingPaths } = getPageLocks(this.services);
      const pendingImport = await findNextImport(this.services.db, [...capturingPaths]);
      if (!pendingImport) {
        this.setState({ totalCount: 0 });
        return false;
      }
      this.setState({ isReading: true });
      await this.runJob(pendingImport);
    } else {
      await readInterruptedDraft(this.services, unreadDraftId);
    }
    this.incrementRevision();
    return true;
  }

  private async runJob(pendingImport: PendingImport): Promise<void> {
    this.jobController = new AbortController();
    await attemptImport(this.services, {
      ...pendingImport,
      signal: this.jobController.signal,
      onPageStart: (pageProgress) => this.setState({ pageProgress }),
    }).finally(() => this.setState({ pageProgress: null }));
  }
}

const queuesByServices = new WeakMap<Services, ImportQueue>();

/** A started app has one queue. */
export function getImportQueue(services: Services): ImportQueue {
  const queue = queuesByServices.get(services) ?? new ImportQueue(services);
  queuesByServices.set(services, queue);
  return queue;
}
