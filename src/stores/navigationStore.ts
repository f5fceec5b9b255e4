// The one source for which screens the user can see, and for the work that leaving a screen would lose.
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  CALL_SCREEN_ID,
  getCurrentStack,
  getScreenId,
  listScreenIds,
  listShownScreenIds,
  ROOT_LOCATION,
} from '../domain/navigation/appLocation';
import type { UnsavedWork } from '../types/overlays';
import type { AppLocation, PaneCount } from '../types/routes';

export interface ScrollAnchor {
  /** The top visible message. */
  messageId: string;
  /** How far that message is scrolled out of view. */
  offset: number;
  /** The chat's last message then. After a newer one, the unread divider matters more than the anchor. */
  lastMessageId: string | undefined;
}

/** What a conversation restores when it is opened again. */
export interface ConversationViewState {
  selection?: { start: number; end: number };
  /** Absent at the end of the list. */
  scrollAnchor?: ScrollAnchor;
  /** The route params whose `messageId` has been shown. */
  handledParams?: object;
}

export interface NavigationState {
  /** Derived from the navigator's state. */
  location: AppLocation;
  /** Whether `location` takes the browser history entry of the previous one. */
  replacesEntry: boolean;
  paneCount: PaneCount;
  isCallFullScreen: boolean;
  unsavedWork: UnsavedWork[];
  /** By conversation id. It is mutated, because nothing renders from it after a mount. */
  viewStates: Map<string, ConversationViewState>;
}

export function createNavigationStore(): StoreApi<NavigationState> {
  return createStore<NavigationState>(() => ({
    location: ROOT_LOCATION,
    replacesEntry: false,
    paneCount: 1,
    isCallFullScreen: false,
    unsavedWork: [],
    viewStates: new Map(),
  }));
}

/** The last one is the top screen. */
export function listVisibleScreenIds({ location, paneCount, isCallFullScreen }: NavigationState): string[] {
  return isCallFullScreen ? [CALL_SCREEN_ID] : listShownScreenIds(location, paneCount);
}

export function getVisibleConversationId(state: NavigationState): string | undefined {
  const route = getCurrentStack(state.location).findLast(({ name }) => name === 'Conversation');
  return route && listVisibleScreenIds(state).includes(getScreenId(route)) ? route.params?.conversationId : undefined;
}

/** The work that moving to `target` would lose. */
export function listLostWork({ location, unsavedWork }: NavigationState, target: AppLocation): UnsavedWork[] {
  return unsavedWork.filter(({ screenId, isLostOnTabChange }) => {
    const keptIds = isLostOnTabChange ? getCurrentStack(target).map(getScreenId) : listScreenIds(target);
    return listScreenIds(location).includes(screenId) && !keptIds.includes(screenId);
  });
}
