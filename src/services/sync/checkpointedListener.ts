// The one listener implementation of every synced collection: resumes from a checkpoint and pages through backlogs.
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { Backend, QuerySpec, SyncQuery, Unsubscribe } from '../../types/backend';

/** A server timestamp is the request time, so a write can commit after another that has a later timestamp. */
export const SYNC_OVERLAP_MS = 5 * 60_000;
export const SYNC_PAGE_SIZE = 300;

export interface SyncBatch {
  documents: object[];
  /** Must be persisted with or after `documents`. */
  checkpoint: number;
  /** Whether the listener is synchronized with the server. */
  isCurrent: boolean;
}

export interface CheckpointedListenerOptions {
  backend: Backend;
  query: SyncQuery;
  checkpoint: number;
  /** A timestamp that the server has already produced. */
  confirmedServerTime: number;
  onBatch(batch: SyncBatch): void;
}

export function subscribeFromCheckpoint(options: CheckpointedListenerOptions): Unsubscribe {
  const { backend, query, confirmedServerTime, onBatch } = options;
  /** `serverUpdatedAt` by document path, for the documents that the next listener will read again. */
  const updateTimes = new Map<string, number>();
  let { checkpoint } = options;
  let detachListener: Unsubscribe;

  function attachListener(minLimit: number): void {
    const startTime = Math.max(0, checkpoint - SYNC_OVERLAP_MS);
    for (const [path, updateTime] of updateTimes) {
      if (updateTime <= startTime) updateTimes.delete(path);
    }
    // Doubling keeps the total reads linear when a burst within the overlap exceeds a page.
    const limit = Math.max(minLimit, SYNC_PAGE_SIZE + 2 * updateTimes.size);
    const pageQuery: QuerySpec = {
      ...query,
      filters: [...(query.filters ?? []), ['serverUpdatedAt', '>', toTimestampValue(startTime)]],
      order: { fields: ['serverUpdatedAt'], direction: 'asc' },
      limit,
    };

    detachListener = backend.subscribeToQuery<{ serverUpdatedAt: number }>(pageQuery, (update) => {
      // A cached document that the server's page displaces lies beyond that page and must not advance the checkpoint.
      for (const path of update.removedPaths) updateTimes.delete(path);
      for (const { path, value } of update.changedDocuments) updateTimes.set(path, value.serverUpdatedAt);
      const isPageFull = update.size >= limit;
      const isCurrent = update.isFromServer && !isPageFull;
      if (update.isFromServer) {
        checkpoint = Math.max(checkpoint, isCurrent ? confirmedServerTime : 0, ...updateTimes.values());
      }
      onBatch({ documents: update.changedDocuments.map(({ value }) => value), checkpoint, isCurrent });
      if (update.isFromServer && isPageFull) {
        detachListener();
        attachListener(checkpoint - SYNC_OVERLAP_MS > startTime ? 0 : 2 * limit);
      }
    });
  }

  attachListener(0);
  return () => detachListener();
}
