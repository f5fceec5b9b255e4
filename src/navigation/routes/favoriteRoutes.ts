// Routes of saved items and notes.
import { createLazyComponent } from '../../components/common/createLazyComponent';
import type { FavoriteRouteParams, DetailRoutes } from '../../types/routes';

const loadScreens = async () => (await import('../../screens/FavoritesScreen')).FAVORITE_DETAIL_SCREENS;

export const FAVORITE_ROUTES: DetailRoutes<keyof FavoriteRouteParams> = {
  NoteEditor: {
    path: 'favorites/notes/:favoriteId',
    tab: 'Favorites',
    component: createLazyComponent(async () => (await loadScreens()).NoteEditorScreen),
  },
  NoteHistory: {
    path: 'favorites/notes/:favoriteId/history',
    tab: 'Favorites',
    component: createLazyComponent(async () => (await loadScreens()).NoteHistoryScreen),
  },
  RecentlyDeleted: {
    path: 'favorites/deleted',
    tab: 'Favorites',
    component: createLazyComponent(async () => (await loadScreens()).RecentlyDeletedScreen),
  },
  ImportNotes: {
    path: 'favorites/import',
    tab: 'Favorites',
    component: createLazyComponent(async () => (await loadScreens()).ImportNotesScreen),
  },
  ChatNotes: {
    path: 'chats/:conversationId/notes',
    tab: 'Chats',
    component: createLazyComponent(async () => (await loadScreens()).ChatNotesScreen),
  },
  SharedNote: {
    path: 'chats/:conversationId/notes/:noteId',
    tab: 'Chats',
    component: createLazyComponent(async () => (await loadScreens()).SharedNoteScreen),
  },
  SharedNoteHistory: {
    path: 'chats/:conversationId/notes/:noteId/history',
    tab: 'Chats',
    component: createLazyComponent(async () => (await loadScreens()).SharedNoteHistoryScreen),
  },
  SavedItem: {
    path: 'favorites/saved/:favoriteId',
    tab: 'Favorites',
    component: createLazyComponent(async () => (await loadScreens()).SavedItemScreen),
  },
};
