// The screens above the tabs, and the URL of every screen.
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { AppRouteParams, DetailRouteParams, DetailRoutes } from '../types/routes';
import { CHAT_ROUTES } from './routes/chatRoutes';
import { FAVORITE_ROUTES } from './routes/favoriteRoutes';
import { MEDIA_ROUTES } from './routes/mediaRoutes';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';

export const DETAIL_ROUTES: DetailRoutes<keyof DetailRouteParams> = {
  ...CHAT_ROUTES,
  ...FAVORITE_ROUTES,
  ...MEDIA_ROUTES,
  ...SETTINGS_ROUTES,
};

export const LINKING_OPTIONS: LinkingOptions<AppRouteParams> = {
  prefixes: ['tern://'],
  config: {
    screens: {
      Tabs: { screens: { Chats: '', Contacts: 'contacts', Favorites: 'favorites', Me: 'me' } },
      ...Object.fromEntries(Object.entries(DETAIL_ROUTES).map(([name, { path }]) => [name, path])),
    },
  },
  // Puts the tab that a screen belongs to underneath it.
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const route = state?.routes[0];
    if (!route || route.name === 'Tabs') return state;
    const { tab } = DETAIL_ROUTES[route.name as keyof DetailRouteParams];
    return { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, route] };
  },
};
