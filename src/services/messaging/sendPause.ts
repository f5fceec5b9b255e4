// The pause of sending that the server imposes past the message rate limit.
import { createStore } from 'zustand/vanilla';
import type { SessionDocument } from '../../domain/account/user';
import { AppError } from '../../domain/common/errors';
import { RATE_LIMITS } from '../../domain/common/rateLimits';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountCore } from '../account/accountCore';

/** A denial within this duration after the end may be due to the pause: the server time is an estimate. */
const END_TOLERANCE_MS = 30_000;

export interface SendPause {
  store: ReadonlyStore<{ isPaused: boolean }>;
  /** Call it after a denied write. If the limit can be the cause, it pauses sending and rejects, so the job stays queued. */
  assertNotPaused(): Promise<void>;
}

export function createSendPause(core: AccountCore): SendPause {
  const store = createStore(() => ({ isPaused: false }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  core.addCleanup(() => clearTimeout(timer));

  function resumeSending(): void {
    store.setState({ isPaused: false });
    core.jobs.runReadyJobs();
  }

  return {
    store,
    async assertNotPaused() {
      const session = await core.backend.getDocument<SessionDocument>(`deviceSessions/${core.deviceId}`);
      const remainingMs = (session?.sendPausedUntil ?? 0) - core.clock.getServerTime();
      if (remainingMs < -END_TOLERANCE_MS || core.signal.aborted) return;
      clearTimeout(timer);
      timer = setTimeout(resumeSending, Math.min(Math.max(remainingMs, 0), RATE_LIMITS.message.windowMs));
      store.setState({ isPaused: remainingMs > 0 });
      throw new AppError('common.errors.rateLimited', `sendPausedUntil is ${session?.sendPausedUntil}`);
    },
  };
}
