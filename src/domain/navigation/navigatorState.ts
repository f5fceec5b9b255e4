// Converts between an AppLocation and React Navigation's state: the tabs, then every tab's screens, the selected tab's last.
import type { InitialState, NavigationState } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { AppLocation, DetailRoute, TabName } from '../../types/routes';
import { getScreenId, ROOT_LOCATION, TAB_NAMES } from './appLocation';

type NavigatorRoute = DetailRoute & { key?: string; tab: TabName };

function listNavigatorRoutes(location: AppLocation): NavigatorRoute[] {
  return [...TAB_NAMES.filter((tab) => tab !== location.tab), location.tab].flatMap((tab) =>
    location.stacks[tab].map((route) => ({ ...route, tab })),
  );
}

export function readLocation({ routes: [tabsRoute, ...routes] }: NavigationState): AppLocation {
  return {
    tab: TAB_NAMES[tabsRoute!.state!.index!]!,
    stacks: mapValues(ROOT_LOCATION.stacks, (_stack, tabName) =>
      (routes as NavigatorRoute[]).filter(({ tab }) => tab === tabName).map(({ name, params }) => ({ name, params })),
    ),
  };
}

export function buildInitialState(location: AppLocation): InitialState {
  const state = { index: TAB_NAMES.indexOf(location.tab), routes: TAB_NAMES.map((name) => ({ name })) };
  return { routes: [{ name: 'Tabs', state }, ...listNavigatorRoutes(location)] };
}

/** A screen that is already open keeps its key, and so stays mounted. */
export function applyLocation(state: NavigationState, location: AppLocation): NavigationState {
  const [tabsRoute, ...openRoutes] = state.routes;
  const keys = new Map((openRoutes as NavigatorRoute[]).map((route) => [getScreenId(route), route.key]));
  const routes = listNavigatorRoutes(location).map((route) => ({ ...route, key: keys.get(getScreenId(route)) }));
  const index = TAB_NAMES.indexOf(location.tab);
  const tabs = tabsRoute!.state!.index === index ? tabsRoute : { ...tabsRoute, state: { ...tabsRoute!.state, index } };
  return { ...state, index: routes.length, routes: [tabs, ...routes] } as NavigationState;
}
