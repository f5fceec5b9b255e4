// Routes of conversations, groups and contacts.
import { createLazyComponent } from '../../components/common/createLazyComponent';
import { ConversationScreen } from '../../screens/ConversationScreen';
import type { ChatRouteParams, DetailRoutes } from '../../types/routes';

export const CHAT_ROUTES: DetailRoutes<keyof ChatRouteParams> = {
  Conversation: { path: 'chats/:conversationId', tab: 'Chats', component: ConversationScreen },
  ChatInfo: {
    path: 'chats/:conversationId/info',
    tab: 'Chats',
    component: createLazyComponent(async () => (await import('../../screens/ChatInfoScreen')).ChatInfoScreen),
  },
  AddMembers: {
    path: 'chats/:conversationId/add-members',
    tab: 'Chats',
    component: createLazyComponent(async () => (await import('../../screens/AddMembersScreen')).AddMembersScreen),
  },
  GroupCreate: {
    path: 'contacts/new-group',
    tab: 'Contacts',
    component: createLazyComponent(async () => (await import('../../screens/GroupCreateScreen')).GroupCreateScreen),
  },
};
