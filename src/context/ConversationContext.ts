// The store that a conversation's messages, menus and composer share.
import { createContext, use } from 'react';
import type { ConversationStore } from '../stores/conversationStore';

export const ConversationStoreContext = createContext<ConversationStore | null>(null);

export function useConversationStore(): ConversationStore {
  return use(ConversationStoreContext)!;
}
