// The pause of messages, edits, reactions and shared note updates that the server imposes past a rate limit.
import { createStore } from 'zustand/vanilla';
import type { SessionDocument } from '../../domain/account/user';
import { AppError } from '../../domain/common/errors';
import { RATE_LIMITS } from '../../domain/common/rateLimits';
import type { ReadonlyStore } from '../../types/adapters';
import type { Backend } from '../../types/backend';
import type { ServerClock } from '../sync/serverClock';
import type { JobQueue } from './jobQueue';

/** A denial within this duration after the end may be due to the pause: the server time is an estimate. */
const END_TOLERANCE_MS = 30_000;

export interface SendPause {
  store: ReadonlyStore<{ isPaused: boolean }>;
  /** The `isReady` of a handler whose writes are limited. */
  isReady(): boolean;
  /** Call it after a denied write. If the limit can be the cause, it pauses sending and rejects, so the job stays queued. */
  assertNotPaused(): Promise<void>;
}

interface SendPauseOptions {
  backend: Backend;
  clock: ServerClock;
  jobs: JobQueue;
  deviceId: string;
  signal: AbortSignal;
}

export function createSendPause({ backend, clock, jobs, deviceId, signal }: SendPauseOptions): SendPause {
  const store = createStore(() => ({ isPaused: false }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function resumeSending(): void {
    store.setState({ isPaused: false });
    jobs.runReadyJobs();
  }

  return {
    store,
    isReady: () => !store.getState().isPaused,
    async assertNotPaused() {
      const session = await backend.getDocument<SessionDocument>(`deviceSessions/${deviceId}`);
      const remainingMs = (session?.sendPausedUntil ?? 0) - clock.getServerTime();
      if (remainingMs < -END_TOLERANCE_MS || signal.aborted) return;
      clearTimeout(timer);
      timer = setTimeout(resumeSending, Math.min(Math.max(remainingMs, 0), RATE_LIMITS.message.windowMs));
      store.setState({ isPaused: remainingMs > 0 });
      throw new AppError('common.errors.rateLimited', `sendPausedUntil is ${session?.sendPausedUntil}`);
    },
  };
}
