// Routes of conversations, groups and contacts.
import { ConversationScreen } from '../../screens/ConversationScreen';
import type { ChatRouteParams, DetailRoutes } from '../../types/routes';

export const CHAT_ROUTES: DetailRoutes<keyof ChatRouteParams> = {
  Conversation: { path: 'chats/:conversationId', tab: 'Chats', component: ConversationScreen },
};
