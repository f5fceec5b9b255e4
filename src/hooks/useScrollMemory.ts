// Where a conversation was scrolled to when the user left it.
import { useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { Chat } from '../domain/conversation/conversation';
import type { ScrollAnchor } from '../stores/navigationStore';
import { useConversationViewState } from './useConversationViewState';

export interface ScrollMemory {
  /** Read once, at the mount. */
  restoredAnchor: ScrollAnchor | undefined;
  saveAnchor(anchor: Omit<ScrollAnchor, 'lastMessageId'> | undefined): void;
}

export function useScrollMemory(conversationId: string, shouldRestore: boolean): ScrollMemory {
  const { chatList } = useAccountClient().messaging;
  const { readViewState, updateViewState } = useConversationViewState(conversationId);
  const [memory] = useState((): ScrollMemory => {
    const getChat = (): Chat | undefined => chatList.getState().chats.get(conversationId);
    const { scrollAnchor } = readViewState();
    const hasNewUnread = getChat()?.unreadCount && getChat()?.lastMessage?.id !== scrollAnchor?.lastMessageId;
    return {
      restoredAnchor: shouldRestore && !hasNewUnread ? scrollAnchor : undefined,
      saveAnchor: (anchor) =>
        updateViewState({ scrollAnchor: anchor && { ...anchor, lastMessageId: getChat()?.lastMessage?.id } }),
    };
  });
  return memory;
}
