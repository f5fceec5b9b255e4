// A persistent queue of small idempotent document writes, such as read markers and mute settings.
import { isPermissionDenied } from '../../domain/common/errors';
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { Backend } from '../../types/backend';
import type { AccountStorage } from '../storage/accountStorage';
import { createRecordTable } from '../storage/recordTable';

interface QueuedWrite {
  path: string;
  fields: Record<string, unknown>;
}

export interface WriteQueue {
  loadWrites(): Promise<void>;
  startSending(): void;
  /**
   * Merges `fields` and a new `serverUpdatedAt` into the document, after a restart if necessary. Writes to one path
   * within `delayMs` become one. A write that the rules deny is dropped.
   */
  enqueueWrite(path: string, fields: Record<string, unknown>, delayMs?: number): void;
}

export function createWriteQueue(backend: Backend, storage: AccountStorage, signal: AbortSignal): WriteQueue {
  const table = createRecordTable<QueuedWrite>(storage, 'queuedWrites', (write) => write.path);
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStarted = false;
  signal.addEventListener('abort', () => timers.forEach((timer) => clearTimeout(timer)));

  async function sendWrite(path: string): Promise<void> {
    clearTimeout(timers.get(path));
    timers.delete(path);
    const write = table.getRecord(path);
    if (!write || !isStarted || signal.aborted) return;
    try {
      await backend.commitWrites([
        { path, fields: { ...write.fields, serverUpdatedAt: SERVER_TIMESTAMP }, merge: true },
      ]);
    } catch (error) {
      if (!isPermissionDenied(error)) return;
    }
    if (table.getRecord(path) === write) void table.removeRecords([path]);
  }

  return {
    loadWrites: table.loadRecords,
    startSending() {
      isStarted = true;
      for (const { path } of table.listRecords()) void sendWrite(path);
    },
    enqueueWrite(path, fields, delayMs = 0) {
      void table.putRecords([{ path, fields: { ...table.getRecord(path)?.fields, ...fields } }]);
      if (delayMs === 0) void sendWrite(path);
      else if (!timers.has(path))
        timers.set(
          path,
          setTimeout(() => sendWrite(path), delayMs),
        );
    },
  };
}
