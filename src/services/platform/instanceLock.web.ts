// A Web Lock that lets one window of a browser profile own the local store, and its handover between windows.
import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import type { InstanceLock } from '../../types/adapters';

const LOCK_NAME = 'tern-local-store';
/** Held beside `LOCK_NAME`, so that other windows can query it even while the owner is frozen. */
const UNSAVED_WORK_LOCK_NAME = 'tern-unsaved-work';
/** In sessionStorage, which a reload keeps. */
const OWNER_FLAG_KEY = 'tern-owns-local-store';
/** After this, the owner is taken to be frozen and its lock is stolen. */
const HANDOVER_TIMEOUT_MS = 5_000;
/** A waiting window leaves a free lock alone for this long, because its owner may be reloading. */
const RELOAD_GRACE_PERIOD_MS = 2_000;

async function hasUnsavedWorkElsewhere(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === UNSAVED_WORK_LOCK_NAME);
}

/** A duplicated tab copies sessionStorage too, so the flag alone does not identify the owner. */
function isReloadedOwner(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.type === 'reload' && sessionStorage.getItem(OWNER_FLAG_KEY) === 'true';
}

export function createInstanceLock(): InstanceLock {
  const handoverChannel = new BroadcastChannel(LOCK_NAME);
  let onOwnershipChange: (isHeld: boolean) => Promise<void>;
  let waitController = new AbortController();

  function reportOwnership(isHeld: boolean): Promise<void> {
    sessionStorage.setItem(OWNER_FLAG_KEY, String(isHeld));
    return onOwnershipChange(isHeld);
  }

  /** Resolves, which releases the lock, once another window has requested it and this one has stored everything. */
  async function holdLock(): Promise<void> {
    waitController.abort();
    void reportOwnership(true);
    await new Promise((resolve) => (handoverChannel.onmessage = resolve));
    await reportOwnership(false);
  }

  /** Resolves to whether the lock was granted. */
  function acquireLock(options: LockOptions): Promise<boolean> {
    return new Promise((resolve) => {
      let wasGranted = false;
      void navigator.locks
        .request(LOCK_NAME, options, (lock) => {
          resolve((wasGranted = lock !== null));
          return lock && holdLock();
        })
        // The request rejects when `options.signal` aborts it, or when another window steals the lock.
        .catch(() => resolve(false))
        .then(() => (wasGranted ? waitForLock() : undefined));
    });
  }

  /** Takes the lock after the owning window has closed. */
  async function waitForLock(): Promise<void> {
    handoverChannel.onmessage = null;
    void reportOwnership(false);
    const { signal } = (waitController = new AbortController());
    while (!signal.aborted) {
      await navigator.locks.request(LOCK_NAME, { signal }, noop).catch(noop);
      await delay(RELOAD_GRACE_PERIOD_MS);
      if (!signal.aborted) await acquireLock({ ifAvailable: true });
    }
  }

  async function takeOverLock(): Promise<void> {
    waitController.abort();
    const handover = acquireLock({ signal: AbortSignal.timeout(HANDOVER_TIMEOUT_MS) });
    handoverChannel.postMessage('release');
    if (!(await handover)) await acquireLock({ steal: true });
  }

  return {
    takeOverLock,
    hasUnsavedWorkElsewhere,
    async requestLock(onChange) {
      onOwnershipChange = onChange;
      if (await acquireLock({ ifAvailable: true })) return;
      await (isReloadedOwner() && !(await hasUnsavedWorkElsewhere()) ? takeOverLock() : waitForLock());
    },
    reportUnsavedWork(signal) {
      const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
      void navigator.locks.request(UNSAVED_WORK_LOCK_NAME, { mode: 'shared' }, () => abortEvent);
    },
  };
}
