// Routes of conversations, groups, contacts and the account's data.
import { createLazyComponent } from '../../components/common/createLazyComponent';
import { ChatInfoScreen } from '../../screens/ChatInfoScreen';
import { ConversationScreen } from '../../screens/ConversationScreen';
import { InvitationScreen } from '../../screens/InvitationScreen';
import type { AccountRouteParams, ChatRouteParams, DetailRoutes } from '../../types/routes';
import { loadSettingsViews } from './settingsRoutes';

const loadContactScreens = async () => (await import('../../screens/ContactListScreen')).CONTACT_DETAIL_SCREENS;

export const CHAT_ROUTES: DetailRoutes<keyof (ChatRouteParams & AccountRouteParams)> = {
  Conversation: { path: 'chats/:conversationId', tab: 'Chats', component: ConversationScreen },
  ChatInfo: { path: 'chats/:conversationId/info', tab: 'Chats', component: ChatInfoScreen },
  Invitation: { path: 'invite', tab: 'Chats', component: InvitationScreen },
  ChatSearch: {
    path: 'chats/:conversationId/search',
    tab: 'Chats',
    component: createLazyComponent(async () => (await import('../../screens/ChatSearchScreen')).ChatSearchScreen),
  },
  AddMembers: {
    path: 'chats/:conversationId/add-members',
    tab: 'Chats',
    component: createLazyComponent(async () => (await loadContactScreens()).AddMembersScreen),
  },
  GroupCreate: {
    path: 'contacts/new-group',
    tab: 'Contacts',
    component: createLazyComponent(async () => (await loadContactScreens()).GroupCreateScreen),
  },
  RecentCalls: {
    path: 'contacts/calls',
    tab: 'Contacts',
    component: createLazyComponent(async () => (await loadContactScreens()).RecentCallsScreen),
  },
  ExportData: {
    path: 'me/export',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).ExportDataScreen),
  },
  DeleteAccount: {
    path: 'me/delete-account',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).DeleteAccountScreen),
  },
};
