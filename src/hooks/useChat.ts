// One chat and the profiles of its members.
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import type { Chat } from '../types/conversation';
import type { PublicProfile } from '../types/user';
import { useRecord } from './useRecord';

const NO_PROFILES = {};

export function useChat(conversationId: string): Chat | undefined {
  return useStore(useAccountClient().messaging.chatList, (state) => state.chats.get(conversationId));
}

/** By user id. A group's profiles include its former members. */
export function useMemberProfiles(conversationId: string): Record<string, PublicProfile> {
  const { contacts, messaging } = useAccountClient();
  const link = useRecord(contacts.links, conversationId);
  const roster = useRecord(messaging.tables.rosters, conversationId);
  return (link ?? roster)?.profiles ?? NO_PROFILES;
}
