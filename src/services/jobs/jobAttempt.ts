// One run of a handler, with its timeout and cancellation.
import { SEND_TIMEOUT_MS } from '../../domain/message/messageLimits';
import { rejectOnAbort } from '../../utils/scheduling';
import type { ConnectionState } from '../sync/connectionState';
import { JobRejection, type JobHandler } from './job';

export type AttemptOutcome =
  { type: 'acknowledged' | 'cancelled' | 'timedOut' } | { type: 'rejected' | 'failed'; error: unknown };

export interface Attempt {
  outcome: Promise<AttemptOutcome>;
  cancelAttempt(): void;
}

/** The timeout runs only while the connection is online, and starts again on reconnection. */
export function startAttempt<Payload>(
  connection: ConnectionState,
  handler: JobHandler<Payload>,
  payloads: [Payload, ...Payload[]],
  onPrepared: () => void,
): Attempt {
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;

  function restartTimeout(): void {
    clearTimeout(timer);
    if (!connection.isOnline()) return;
    timer = setTimeout(() => {
      hasTimedOut = true;
      controller.abort();
    }, SEND_TIMEOUT_MS);
  }

  async function runHandler(): Promise<AttemptOutcome> {
    let unsubscribe: (() => void) | undefined;
    try {
      await rejectOnAbort(handler.prepareJob?.(payloads[0], signal), signal);
      if (signal.aborted) return { type: 'cancelled' };
      onPrepared();
      restartTimeout();
      unsubscribe = connection.subscribeToOnline(restartTimeout);
      await rejectOnAbort(handler.runJobs(payloads, signal), signal);
      return { type: 'acknowledged' };
    } catch (error) {
      if (signal.aborted) return { type: hasTimedOut ? 'timedOut' : 'cancelled' };
      return { type: error instanceof JobRejection ? 'rejected' : 'failed', error };
    } finally {
      clearTimeout(timer);
      unsubscribe?.();
    }
  }

  return { outcome: runHandler(), cancelAttempt: () => controller.abort() };
}
