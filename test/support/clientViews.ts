// Reads an account client's user-visible state.
import { uniqBy } from 'es-toolkit/array';
import type { WindowAnchor } from '../../src/domain/message/messageWindow';
import type { AccountClient } from '../../src/services/account/accountClient';

export function createClientViews(getClient: () => AccountClient) {
  /** The window stays open until the client is disposed. */
  function openWindow(conversationId: string, anchor: WindowAnchor = { kind: 'newest' }) {
    const messageWindow = getClient().messaging.repository.openWindow(conversationId, anchor);
    getClient().addCleanup(messageWindow.subscribe(() => undefined));
    return messageWindow;
  }

  return {
    openWindow,
    /** Opens the conversation and returns a function that lists its synced messages. */
    openConversation(conversationId: string) {
      const messageWindow = openWindow(conversationId);
      return () => messageWindow.getState().messages.filter(({ serverAt }) => serverAt !== null);
    },
    /** Scrolls to the start of the conversation, or as far as the device can. Resolves to the synced messages seen. */
    async scrollThroughHistory(conversationId: string) {
      const messageWindow = getClient().messaging.repository.openWindow(conversationId, { kind: 'newest' });
      await messageWindow.loadAnchor();
      let { messages } = messageWindow.getState();
      while (messageWindow.getState().hasOlder) {
        if ((await Promise.allSettled([messageWindow.extendWindow('older')]))[0].status === 'rejected') break;
        messages = uniqBy([...messageWindow.getState().messages, ...messages], ({ id }) => id);
      }
      return messages.filter(({ serverAt }) => serverAt !== null);
    },
    getChat: (conversationId: string) => getClient().messaging.chatList.getState().chats.get(conversationId),
    listUnsentMessages: (conversationId?: string) =>
      getClient().messaging.repository.listUnsentMessages(conversationId),
  };
}
