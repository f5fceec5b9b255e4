// Navigation that works the same from either pane and from overlays.
import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import type { DetailRouteParams, TabName } from '../types/routes';

type DetailArguments = {
  [Name in keyof DetailRouteParams]: undefined extends DetailRouteParams[Name]
    ? [name: Name, params?: DetailRouteParams[Name]]
    : [name: Name, params: DetailRouteParams[Name]];
}[keyof DetailRouteParams];

export interface AppNavigation {
  /** Replaces every screen above the tabs. */
  openDetail(...args: DetailArguments): void;
  /** Adds a screen above the current one. */
  pushDetail(...args: DetailArguments): void;
  closeDetails(): void;
  openTab(name: TabName): void;
  goBack(): void;
}

export function useAppNavigation(): AppNavigation {
  const root = use(NavigationContainerRefContext)!;
  return useMemo(() => {
    function replaceDetails(details: { name: string; params?: object }[]): void {
      const state = root.getRootState()!;
      // A route that is already open keeps its key, and so its scroll position and typed text.
      const routes = details.map(
        (detail) =>
          state.routes.find(
            ({ name, params }) => name === detail.name && JSON.stringify(params) === JSON.stringify(detail.params),
          ) ?? detail,
      );
      // With a new state key, the browser's history entry would be replaced, and Back would leave the app.
      root.dispatch(
        CommonActions.reset({ ...state, index: routes.length, routes: [state.routes[0]!, ...routes] } as typeof state),
      );
    }
    return {
      openDetail: (...[name, params]) => replaceDetails([{ name, params }]),
      pushDetail: (...[name, params]) => root.dispatch(CommonActions.navigate(name, params)),
      closeDetails: () => replaceDetails([]),
      openTab: (name) => root.dispatch(StackActions.popTo('Tabs', { screen: name })),
      goBack: () => root.canGoBack() && root.goBack(),
    };
  }, [root]);
}

/** The screen directly above the tabs, for marking the selected row of a list. */
export function useOpenDetail(): { name: string; params?: Record<string, unknown> } | undefined {
  const root = use(NavigationContainerRefContext)!;
  const subscribeToState = useCallback((onChange: () => void) => root.addListener('state', onChange), [root]);
  const json = useSyncExternalStore(subscribeToState, () =>
    root.isReady() ? JSON.stringify(root.getRootState()?.routes[1]) : undefined,
  );
  return useMemo(() => json && JSON.parse(json), [json]);
}
