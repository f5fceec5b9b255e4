// Every change of location. Each one requests confirmation if it would lose unsaved work.
import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNavigationStore, useOverlayStore } from '../context/AccountContext';
import { NavigatorContext } from '../context/NavigatorContext';
import { useScreenId } from '../context/ScreenContext';
import {
  getCurrentStack,
  getScreenId,
  mapStacks,
  pushRoute,
  removeScreen,
  ROOT_LOCATION,
  selectStack,
} from '../domain/navigation/appLocation';
import { getVisibleConversationId, listLostWork } from '../stores/navigationStore';
import type { AppLocation, DetailRoute, DetailRouteParams, TabName } from '../types/routes';
import { HAS_PANES } from './useIsSplitView';

type DetailArguments = {
  [Name in keyof DetailRouteParams]: undefined extends DetailRouteParams[Name]
    ? [name: Name, params?: DetailRouteParams[Name]]
    : [name: Name, params: DetailRouteParams[Name]];
}[keyof DetailRouteParams];

interface AppNavigation {
  /** Replaces the selected tab's screens. */
  openDetail(...args: DetailArguments): void;
  /** Adds a screen above the caller's. */
  pushDetail(...args: DetailArguments): void;
  /** Shows a message in its chat, and keeps the caller's screen beside or underneath it. */
  openMessage(conversationId: string, messageId: string): void;
  /** Without `stack`, the tab shows the screens that it had. */
  openTab(name: TabName, stack?: DetailRoute[]): void;
  /** Closes the caller's screen or, beside the navigator, the top one. */
  goBack(): void;
  /** Closes the caller's screen, whose work is saved, and puts the given screen in its position. */
  finishScreen(...args: DetailArguments | []): void;
  /** Closes the chat's screens in every tab. */
  closeConversation(conversationId: string): void;
}

export function useAppNavigation(): AppNavigation {
  const resetNavigator = use(NavigatorContext)!;
  const store = useNavigationStore();
  const { confirmDiscard } = useOverlayStore();
  const screenId = useScreenId();
  return useMemo(() => {
    const isCaller = (route: DetailRoute): boolean => getScreenId(route) === screenId;

    function changeLocation(getTarget: (location: AppLocation) => AppLocation, replacesEntry = false): void {
      let target = getTarget(store.getState().location);
      // The native stack shows its last screen, so it cannot hold the screens of other tabs.
      if (!HAS_PANES) target = selectStack(ROOT_LOCATION, target.tab, getCurrentStack(target));
      confirmDiscard(listLostWork(store.getState(), target), () => {
        // The navigator reports its state only after rendering it, which would cost a second render.
        store.setState({ location: resetNavigator(target), replacesEntry });
      });
    }

    return {
      openDetail: (...[name, params]) =>
        changeLocation((location) => selectStack(location, location.tab, [{ name, params }])),
      pushDetail: (...[name, params]) => changeLocation((location) => pushRoute(location, { name, params }, screenId)),
      openMessage: (conversationId, messageId) =>
        changeLocation((location) => {
          const target: DetailRoute = { name: 'Conversation', params: { conversationId, messageId } };
          const stack =
            getVisibleConversationId(store.getState()) === conversationId
              ? getCurrentStack(location).map((route) => (getScreenId(route) === getScreenId(target) ? target : route))
              : [...getCurrentStack(location).filter(isCaller), target];
          return selectStack(location, location.tab, stack);
        }),
      openTab: (tab, stack) => changeLocation((location) => selectStack(location, tab, stack ?? location.stacks[tab])),
      goBack: () =>
        changeLocation((location) =>
          screenId
            ? removeScreen(location, screenId)
            : selectStack(location, location.tab, getCurrentStack(location).slice(0, -1)),
        ),
      finishScreen(...[name, params]) {
        store.setState(({ unsavedWork }) => ({
          unsavedWork: unsavedWork.filter((work) => work.screenId !== screenId),
        }));
        const successors: DetailRoute[] = name ? [{ name, params }] : [];
        changeLocation(
          (location) =>
            mapStacks(location, (stack) => stack.flatMap((route) => (isCaller(route) ? successors : route))),
          true,
        );
      },
      closeConversation: (conversationId) =>
        changeLocation((location) =>
          mapStacks(location, (stack) => stack.filter(({ params }) => params?.conversationId !== conversationId)),
        ),
    };
  }, [resetNavigator, store, confirmDiscard, screenId]);
}

/** The route whose row a list marks as selected. */
export function getOpenDetail(stack: DetailRoute[]): DetailRoute | undefined {
  return stack.findLast(({ name }) => name === 'Conversation') ?? stack[0];
}

export function useOpenDetail(): DetailRoute | undefined {
  const screenId = useScreenId();
  return useStore(
    useNavigationStore(),
    useShallow(({ location }) => getOpenDetail(location.stacks[screenId as TabName] ?? getCurrentStack(location))),
  );
}
