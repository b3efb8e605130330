/** After a reload, the previous page may hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 2000;

/** Resolves to false when another tab runs the app. SQLite's files can be open in one tab only. */
export function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('receipts', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        // The lock is held until this promise settles, which is when the tab closes.
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}
