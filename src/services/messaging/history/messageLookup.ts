// Finds one message by id: in memory, in the stored pages, or else on the server.
import type { ServerMessage } from '../../../domain/message/message';
import type { Unsubscribe } from '../../../types/backend';
import { getReadablePeriods, isMessageVisible } from '../chatTables';
import type { MessageChangeListener, MessagingContext } from '../messagingContext';
import type { ChatHistory } from './chatHistory';
import type { PageCache } from './pageStore';

/** A message is `null` if it is missing, hidden, cleared or outside the user's periods. */
export interface MessageLookup {
  getCachedMessage(conversationId: string, messageId: string): ServerMessage | null | undefined;
  /** Rejects if it needs the server and cannot reach it. */
  getMessage(conversationId: string, messageId: string): Promise<ServerMessage | null>;
  /** Reports the message and each change. An unreachable one is `null` until the connection returns. */
  subscribeToMessage(
    conversationId: string,
    messageId: string,
    onMessage: (message: ServerMessage | null) => void,
  ): Unsubscribe;
}

export function createMessageLookup(
  { core, tables, edits }: MessagingContext,
  pageCache: PageCache,
  getHistory: (conversationId: string) => ChatHistory,
  subscribeToMessages: (listener: MessageChangeListener) => Unsubscribe,
): MessageLookup {
  const unavailableKeys = new Set<string>();
  const filterVisible = (message: ServerMessage | null): ServerMessage | null =>
    message && isMessageVisible(tables, message) ? message : null;

  function getCachedMessage(conversationId: string, messageId: string): ServerMessage | null | undefined {
    for (const page of pageCache.values()) {
      const message = page[0]?.conversationId === conversationId && page.find(({ id }) => id === messageId);
      if (message) return filterVisible(message);
    }
    return undefined;
  }

  async function getMessage(conversationId: string, messageId: string): Promise<ServerMessage | null> {
    const cachedMessage = getCachedMessage(conversationId, messageId);
    const lookupKey = JSON.stringify([conversationId, messageId, getReadablePeriods(tables, conversationId)]);
    if (cachedMessage !== undefined || unavailableKeys.has(lookupKey)) return cachedMessage ?? null;
    const history = getHistory(conversationId);
    const candidates = await history.withPages((pages) => pages.readAllPages(`"id":"${messageId}"`));
    const message = candidates.find(({ id }) => id === messageId) ?? (await history.downloadMessage(messageId));
    if (!filterVisible(message)) unavailableKeys.add(lookupKey);
    return filterVisible(message);
  }

  return {
    getCachedMessage,
    getMessage,
    subscribeToMessage(conversationId, messageId, onMessage) {
      let currentMessage: ServerMessage | null | undefined;
      let shownMessage: ServerMessage | null | undefined;
      let isActive = true;
      function publishMessage(message: ServerMessage | null): void {
        currentMessage = message;
        const editedMessage = message && edits.applyPending(message);
        if (isActive && editedMessage !== shownMessage) onMessage((shownMessage = editedMessage));
      }
      async function loadMessage(): Promise<void> {
        const message = currentMessage ?? (await getMessage(conversationId, messageId).catch(() => null));
        publishMessage(currentMessage ?? message);
      }
      const subscriptions = [
        core.connection.subscribeToOnline(loadMessage),
        subscribeToMessages((changedId, storedMessages) => {
          const message =
            changedId === conversationId && (storedMessages.find(({ id }) => id === messageId) ?? currentMessage);
          if (message) publishMessage(filterVisible(message));
        }),
      ];
      void loadMessage();
      return () => {
        isActive = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
