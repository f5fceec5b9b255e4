// The one listener implementation of every synced collection: resumes from a checkpoint and pages through backlogs.
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { QuerySpec, SyncQuery, Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';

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
  query: SyncQuery;
  checkpoint: number;
  onBatch(batch: SyncBatch): void;
}

export function subscribeFromCheckpoint(
  { backend, clock, connection }: Pick<AccountCore, 'backend' | 'clock' | 'connection'>,
  options: CheckpointedListenerOptions,
): Unsubscribe {
  const { query, onBatch } = options;
  /** `serverUpdatedAt` by document path, for the documents that the next listener will read again. */
  const updateTimes = new Map<string, number>();
  let { checkpoint } = options;
  let subscriptions: Unsubscribe[];
  const detachListener = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
  /** How many of the listener's documents a query from `time` would return. */
  const countOverlap = (time: number): number =>
    [...updateTimes.values()].filter((updateTime) => updateTime > time - SYNC_OVERLAP_MS).length;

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

    /** The server had reached this time before the query was sent. */
    let requestTime = clock.getConfirmedTime();
    let isCurrent = false;

    function advanceRequestTime(serverTime: number): void {
      requestTime = Math.max(requestTime, serverTime);
      if (!isCurrent || countOverlap(requestTime) >= countOverlap(checkpoint)) return;
      checkpoint = requestTime;
      onBatch({ documents: [], checkpoint, isCurrent });
    }

    const unsubscribeFromClock = clock.subscribeToLowerBound(advanceRequestTime);
    const unsubscribeFromQuery = backend.subscribeToQuery<{ serverUpdatedAt: number }>(pageQuery, (update) => {
      // A cached document that the server's page displaces lies beyond that page and must not advance the checkpoint.
      for (const path of update.removedPaths) updateTimes.delete(path);
      for (const { path, value } of update.changedDocuments) updateTimes.set(path, value.serverUpdatedAt);
      const isPageFull = update.size >= limit;
      const newestTime = update.isFromServer ? Math.max(0, ...updateTimes.values()) : 0;
      isCurrent = update.isFromServer && !isPageFull;
      checkpoint = Math.max(checkpoint, newestTime, isCurrent ? requestTime : 0);
      onBatch({ documents: update.changedDocuments.map(({ value }) => value), checkpoint, isCurrent });
      clock.recordTimestamp(newestTime);
      if (update.isFromServer && isPageFull) {
        detachListener();
        attachListener(checkpoint - SYNC_OVERLAP_MS > startTime ? 0 : 2 * limit);
      }
    });
    subscriptions = [unsubscribeFromClock, unsubscribeFromQuery];
  }

  function dropSettledDocuments(): void {
    if (countOverlap(checkpoint) === updateTimes.size) return;
    detachListener();
    attachListener(0);
    onBatch({ documents: [], checkpoint, isCurrent: false });
  }

  attachListener(0);
  const unsubscribeFromConnection = connection.subscribeToReconnection(dropSettledDocuments);
  return () => {
    unsubscribeFromConnection();
    detachListener();
  };
}
