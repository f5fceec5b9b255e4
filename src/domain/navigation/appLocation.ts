// Where the user is: the selected tab and each tab's stack of screens, and which of those screens a window shows.
import { mapValues } from 'es-toolkit/object/mapValues';
import type { AppLocation, DetailRoute, PaneCount, Placement, TabName } from '../../types/routes';

export const TAB_NAMES: TabName[] = ['Chats', 'Contacts', 'Favorites', 'Me'];
export const ROOT_LOCATION: AppLocation = { tab: 'Chats', stacks: { Chats: [], Contacts: [], Favorites: [], Me: [] } };
/** The screen id of the full-screen call. A tab's list has the tab's name as its id. */
export const CALL_SCREEN_ID = 'Call';

/** The default is `main`. `panel` applies only above a conversation, in a window with three panes. */
export const PREFERRED_PLACEMENTS: Partial<Record<DetailRoute['name'], Placement>> = {
  ChatInfo: 'panel',
  ChatSearch: 'panel',
  AddMembers: 'panel',
  ChatMedia: 'panel',
  ChatNotes: 'panel',
  SharedNote: 'panel',
  SharedNoteHistory: 'panel',
  ImageViewer: 'window',
};

/** Routes with one id are one screen, which is mounted once and keeps its state when its other params change. */
export function getScreenId({ name, params }: DetailRoute): string {
  return `${name}/${params?.favoriteId ?? params?.noteId ?? params?.conversationId ?? ''}`;
}

export function listScreenIds({ stacks }: AppLocation): string[] {
  return Object.values(stacks).flat().map(getScreenId);
}

export function getCurrentStack({ tab, stacks }: AppLocation): DetailRoute[] {
  return stacks[tab];
}

export function mapStacks(location: AppLocation, transform: (stack: DetailRoute[]) => DetailRoute[]): AppLocation {
  return { ...location, stacks: mapValues(location.stacks, transform) };
}

/** Selects `tab` with `stack`, whose screens leave the other tabs. */
export function selectStack(location: AppLocation, tab: TabName, stack: DetailRoute[]): AppLocation {
  const { stacks } = stack.map(getScreenId).reduce(removeScreen, location);
  return { tab, stacks: { ...stacks, [tab]: stack } };
}

/** Also removes the screens above it. */
export function removeScreen(location: AppLocation, screenId: string): AppLocation {
  return mapStacks(location, (stack) => {
    const index = stack.map(getScreenId).indexOf(screenId);
    return index < 0 ? stack : stack.slice(0, index);
  });
}

/** Puts `route` above the screen `openerId`, or on top. If the stack already has it, returns to it. */
export function pushRoute(location: AppLocation, route: DetailRoute, openerId?: string): AppLocation {
  const stack = getCurrentStack(removeScreen(location, getScreenId(route)));
  const openerIndex = stack.findIndex((entry) => getScreenId(entry) === openerId);
  const keepsStack = openerIndex < 0 || PREFERRED_PLACEMENTS[route.name] === 'window';
  return selectStack(location, location.tab, [...(keepsStack ? stack : stack.slice(0, openerIndex + 1)), route]);
}

export function getPlacement(stack: DetailRoute[], index: number, paneCount: PaneCount): Placement | undefined {
  const route = stack[index];
  if (!route) return undefined;
  if (paneCount === 1) return 'window';
  const placement = PREFERRED_PLACEMENTS[route.name] ?? 'main';
  if (placement !== 'panel') return placement;
  const hasChat = stack[index - 1]?.name === 'Conversation' || getPlacement(stack, index - 1, paneCount) === 'panel';
  return paneCount === 3 && hasChat ? 'panel' : 'main';
}

/** From left to right, so the last one is the top screen. */
export function listShownScreenIds(location: AppLocation, paneCount: PaneCount): string[] {
  const stack = getCurrentStack(location);
  const placements = stack.map((_route, index) => getPlacement(stack, index, paneCount));
  const topIds = stack.slice(-1).map(getScreenId);
  if (placements.at(-1) === 'window') return topIds;
  if (placements.at(-1) !== 'panel') return [location.tab, ...topIds];
  return [location.tab, getScreenId(stack[placements.lastIndexOf('main')]!), ...topIds];
}
