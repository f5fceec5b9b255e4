// One chat and the profiles of its members.
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import type { Chat } from '../domain/conversation/conversation';
import { NO_PROFILES } from '../services/messaging/chatBuilder';

export function useChat(conversationId: string): Chat | undefined {
  return useStore(useAccountClient().messaging.chatList, (state) => state.chats.get(conversationId));
}

export function useMemberProfiles(conversationId: string): Chat['profiles'] {
  return useStore(
    useAccountClient().messaging.chatList,
    (state) => state.chats.get(conversationId)?.profiles ?? NO_PROFILES,
  );
}
