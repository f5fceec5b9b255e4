// Contact Info for a direct chat, Group Info for a group.
import type { ReactNode } from 'react';
import { MissingChat } from '../components/chats/MissingChat';
import { ContactInfo, GroupInfo } from '../components/people/lazyPeopleViews';
import { useChat } from '../hooks/useChat';
import type { ScreenProps } from '../types/routes';

export function ChatInfoScreen({ route }: ScreenProps<'ChatInfo'>): ReactNode {
  const chat = useChat(route.params.conversationId);
  if (chat?.kind === 'group') return <GroupInfo chat={chat} />;
  return chat?.peer ? <ContactInfo chat={chat} peer={chat.peer} /> : <MissingChat />;
}
