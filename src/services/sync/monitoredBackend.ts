// A Backend whose requests, answers and listener errors inform the ConnectionState.
import { AppError, isPermissionDenied } from '../../domain/common/errors';
import type { CoreAdapters } from '../../types/adapters';
import type { Backend, Unsubscribe } from '../../types/backend';
import type { Channel, ConnectionState } from './connectionState';

const MAX_READ_ATTEMPT_COUNT = 4;

const isUnavailable = (error: unknown): boolean => (error as { code?: string } | null)?.code === 'unavailable';

interface ListenerEvents {
  onAnswer(): void;
  onError(error: unknown): void;
}

export function createMonitoredBackend(
  { backend, reportError }: CoreAdapters,
  connection: ConnectionState,
  signal: AbortSignal,
): Backend {
  async function trackRequest<T>(channel: Channel, request: Promise<T>): Promise<T> {
    const endExpectation = connection.expectAnswer(channel);
    try {
      const result = await request;
      connection.recordAnswer(channel);
      return result;
    } catch (error) {
      if (isPermissionDenied(error)) connection.recordAnswer(channel);
      throw error;
    } finally {
      endExpectation();
    }
  }

  /** The SDK fails a read when its stream is replaced or is in backoff, neither of which concerns the caller. */
  async function readWithRetry<T>(sendRead: () => Promise<T>): Promise<T> {
    for (let attemptIndex = 0; attemptIndex < MAX_READ_ATTEMPT_COUNT; attemptIndex++) {
      if (attemptIndex === MAX_READ_ATTEMPT_COUNT - 1) await connection.recoverConnection();
      if (!connection.isOnline() || signal.aborted) throw new AppError('common.errors.offline', 'status is offline');
      try {
        return await sendRead();
      } catch (error) {
        if (!isUnavailable(error)) throw error;
      }
    }
    throw new AppError('common.errors.unreachable', `A read was unavailable ${MAX_READ_ATTEMPT_COUNT} times`);
  }

  function trackListener(path: string, attachListener: (events: ListenerEvents) => Unsubscribe): Unsubscribe {
    const endExpectation = connection.expectAnswer('read');
    const detachListener = attachListener({
      onAnswer() {
        endExpectation();
        connection.recordAnswer('read');
      },
      onError(error) {
        endExpectation();
        reportError(`Listening to ${path}`, error);
      },
    });
    return () => {
      endExpectation();
      detachListener();
    };
  }

  return {
    ...backend,
    callFunction: (contract, request) => trackRequest('callable', backend.callFunction(contract, request)),
    commitWrites: (writes) => trackRequest('write', backend.commitWrites(writes)),
    getDocument: <T>(path: string) =>
      trackRequest(
        'read',
        readWithRetry(() => backend.getDocument<T>(path)),
      ),
    getDocuments: (query) =>
      trackRequest(
        'read',
        readWithRetry(() => backend.getDocuments(query)),
      ),
    subscribeToDocument: <T>(path: string, onValue: (value: T | null) => void) =>
      trackListener(path, ({ onAnswer, onError }) => {
        function handleValue(value: T | null): void {
          onAnswer();
          onValue(value);
        }
        return backend.subscribeToDocument(path, handleValue, onError);
      }),
    subscribeToQuery: (query, onUpdate) =>
      trackListener(query.path, ({ onAnswer, onError }) => {
        let endExpectation: (() => void) | undefined;
        const handleUpdate: typeof onUpdate = (update) => {
          endExpectation?.();
          // The SDK reports a lost stream as a result from its cache.
          if (update.isFromServer) onAnswer();
          else endExpectation = connection.expectAnswer('read');
          onUpdate(update);
        };
        const detachListener = backend.subscribeToQuery(query, handleUpdate, onError);
        return () => {
          endExpectation?.();
          detachListener();
        };
      }),
  };
}
