// The screens above the tabs, and the URL of every location.
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object/mapValues';
import { formatInvitationUrl, parseInvitationToken } from '../domain/invitation/invitationUrls';
import { getCurrentStack, PREFERRED_PLACEMENTS, ROOT_LOCATION, selectStack } from '../domain/navigation/appLocation';
import type { AppLocation, DetailRoute, DetailRouteParams, DetailRoutes, TabName } from '../types/routes';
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

const TAB_PATHS: Record<TabName, string> = { Chats: '', Contacts: 'contacts', Favorites: 'favorites', Me: 'me' };
const PATH_CONFIG = { screens: { ...TAB_PATHS, ...mapValues(DETAIL_ROUTES, ({ path }) => path) } };

/** The path of the top screen. */
export function formatPath(location: AppLocation): string {
  const route = getCurrentStack(location).at(-1);
  // React Navigation would put the token in the query, which a reload sends to the host.
  if (route?.name === 'Invitation') return formatInvitationUrl('/', String(route.params?.token));
  return getPathFromState({ routes: [route ?? { name: location.tab }] }, PATH_CONFIG);
}

/** Opens a screen in the tab that it belongs to, and a part of a chat above that chat. */
export function parsePath(path: string): AppLocation | undefined {
  const match = getStateFromPath(path.replace(/#.*/, ''), PATH_CONFIG)?.routes[0];
  if (!match) return undefined;
  if (match.name in TAB_PATHS) return selectStack(ROOT_LOCATION, match.name as TabName, []);
  const { name, params: pathParams } = match as DetailRoute;
  const params: DetailRoute['params'] =
    name === 'Invitation' ? { token: parseInvitationToken(path) ?? '' } : pathParams;
  const stack: DetailRoute[] = [{ name, params }];
  const conversationId = PREFERRED_PLACEMENTS[name] && params?.conversationId;
  if (conversationId) stack.unshift({ name: 'Conversation', params: { conversationId } });
  return selectStack(ROOT_LOCATION, DETAIL_ROUTES[name].tab, stack);
}
