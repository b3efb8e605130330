/** Replaces `ports.system.acquireWakeLock`, and returns the set of the locks that are held. */
export function recordWakeLocks({ system }) {
  const heldLocks = new Set();
  system.acquireWakeLock = () => {
    const releaseLock = () => void heldLocks.delete(releaseLock);
    heldLocks.add(releaseLock);
    return releaseLock;
  };
  return heldLocks;
}
