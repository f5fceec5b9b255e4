// Route names and their parameters.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { MediaRouteParams } from './media';

export type TabName = 'Chats' | 'Contacts' | 'Favorites' | 'Me';
export type TabRouteParams = Record<TabName, undefined>;

export type FavoriteRouteParams = {
  /** `isNew` opens an empty editor for an id that is not stored yet. */
  NoteEditor: { favoriteId: string; isNew?: boolean };
  NoteHistory: { favoriteId: string };
  SavedItem: { favoriteId: string };
  RecentlyDeleted: undefined;
  ImportNotes: undefined;
  ChatNotes: { conversationId: string };
  SharedNote: { conversationId: string; noteId: string };
  SharedNoteHistory: { conversationId: string; noteId: string };
};

export type SettingsRouteParams = {
  EditProfile: undefined;
  Language: undefined;
  Notifications: undefined;
  Appearance: undefined;
  Devices: undefined;
  BlockedUsers: undefined;
};

export type ChatRouteParams = {
  /** `messageId` opens the conversation at that message. */
  Conversation: { conversationId: string; messageId?: string };
  ChatInfo: { conversationId: string };
  ChatSearch: { conversationId: string };
  AddMembers: { conversationId: string };
  Invitation: { token: string };
  GroupCreate: undefined;
  RecentCalls: undefined;
};

export type AccountRouteParams = { ExportData: undefined; DeleteAccount: undefined };

export type DetailRouteParams = ChatRouteParams &
  AccountRouteParams &
  SettingsRouteParams &
  MediaRouteParams &
  FavoriteRouteParams;
export type AppRouteParams = DetailRouteParams & { Tabs: NavigatorScreenParams<TabRouteParams> | undefined };

export interface DetailRoute {
  name: keyof DetailRouteParams;
  params?: { conversationId?: string; favoriteId?: string; noteId?: string; [name: string]: unknown };
}

export interface AppLocation {
  tab: TabName;
  /** The screens above each tab's list, from the bottom. */
  stacks: Record<TabName, DetailRoute[]>;
}

export type PaneCount = 1 | 2 | 3;
/** `main` is beside the list, `panel` is beside a conversation, and `window` covers everything. */
export type Placement = 'main' | 'panel' | 'window';

export type ScreenProps<Name extends keyof AppRouteParams> = NativeStackScreenProps<AppRouteParams, Name>;

/** Screens above the tabs. `tab` is the list beside the screen when its URL is opened directly. */
export type DetailRoutes<Names extends keyof DetailRouteParams> = {
  [Name in Names]: { path: string; tab: TabName; component: ComponentType<ScreenProps<Name>> };
};
