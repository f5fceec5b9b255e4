// A Web Lock that lets one window of a browser profile own the local store.
import type { InstanceLock } from '../../types/adapters';

const LOCK_NAME = 'tern-local-store';

export function createInstanceLock(): InstanceLock {
  let notifyChange: (isHeld: boolean) => void;
  let queuedRequest = new AbortController();

  /** Queues for the lock, which is granted when the owning window closes. */
  function waitForLock(): void {
    notifyChange(false);
    queuedRequest = new AbortController();
    acquireLock({ signal: queuedRequest.signal });
  }

  function acquireLock(options: LockOptions): void {
    navigator.locks
      .request(LOCK_NAME, options, async (lock) => {
        if (!lock) return waitForLock();
        notifyChange(true);
        await new Promise(() => undefined);
      })
      // The request rejects when another window steals the lock, or when this window aborts its queued request.
      .catch(() => options.signal?.aborted || waitForLock());
  }

  return {
    requestLock(onChange) {
      notifyChange = onChange;
      acquireLock({ ifAvailable: true });
    },
    stealLock() {
      queuedRequest.abort();
      acquireLock({ steal: true });
    },
  };
}
