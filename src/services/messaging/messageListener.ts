// Keeps one conversation's history current: the newest page on first use, then every change since the checkpoint.
import type { ServerMessage } from '../../domain/message/message';
import { compareMessages } from '../../domain/message/messageRules';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import { subscribeFromCheckpoint, type SyncQuery } from '../sync/checkpointedListener';
import { createPageQuery, getOlderCursor, type MessageHistory } from './messageHistory';

interface MessageListenerOptions {
  history: MessageHistory;
  query: SyncQuery;
  joinedAt: number;
  /** Whether the loaded messages reach back far enough to count the unread ones. */
  hasUnreadRange(): boolean;
  onStatusChange(isCurrent: boolean): void;
  /** A page request failed. The caller unsubscribes and tries again later. */
  onError(): void;
}

export function subscribeToMessages(core: AccountCore, options: MessageListenerOptions): Unsubscribe {
  const { history, query, joinedAt, hasUnreadRange, onStatusChange, onError } = options;
  const confirmedServerTime = core.clock.getConfirmedTime();
  let isActive = true;
  let detachListener: Unsubscribe | undefined;

  function reportError(): void {
    if (isActive) onError();
  }

  async function fetchNewestPage(): Promise<number> {
    // A listener can be cancelled, unlike a read, which a replacement would join even if it had stalled.
    const page = await new Promise<ServerMessage[]>((resolve) => {
      const messagesByPath = new Map<string, ServerMessage>();
      detachListener = core.backend.subscribeToQuery<ServerMessage>(createPageQuery(query, null), (update) => {
        for (const path of update.removedPaths) messagesByPath.delete(path);
        for (const { path, value } of update.changedDocuments) messagesByPath.set(path, value);
        if (update.isFromServer) resolve([...messagesByPath.values()].sort(compareMessages).reverse());
      });
    });
    detachListener?.();
    const checkpoint = Math.max(confirmedServerTime, ...page.map((message) => message.serverUpdatedAt));
    if (isActive) await history.storeMessages(page, { checkpoint, olderCursor: getOlderCursor(page) });
    return checkpoint;
  }

  async function fetchUnreadRange(): Promise<void> {
    while (isActive && history.getState().hasOlder && !hasUnreadRange()) await history.loadOlderMessages();
  }

  async function attachListener(): Promise<void> {
    const startCheckpoint = (await history.prepareSync(joinedAt)) ?? (await fetchNewestPage());
    if (!isActive) return;
    detachListener = subscribeFromCheckpoint<ServerMessage>({
      backend: core.backend,
      query,
      checkpoint: startCheckpoint,
      confirmedServerTime,
      onBatch: ({ documents, checkpoint, isCurrent }) =>
        history
          .storeMessages(documents, { checkpoint })
          .then(() => (isCurrent ? fetchUnreadRange() : undefined))
          .then(() => isActive && onStatusChange(isCurrent), reportError),
    });
  }

  attachListener().catch(reportError);
  return () => {
    isActive = false;
    detachListener?.();
  };
}
