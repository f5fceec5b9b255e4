// The four tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { createLazyComponent } from '../components/common/createLazyComponent';
import { Pane } from '../components/common/Pane';
import { ScreenIdContext } from '../context/ScreenContext';
import { useIsSplitView } from '../hooks/useIsSplitView';
import { ChatListScreen } from '../screens/ChatListScreen';
import type { TabRouteParams } from '../types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRouteParams>();
const ContactListScreen = createLazyComponent(
  async () => (await import('../screens/ContactListScreen')).ContactListScreen,
);
const FavoritesScreen = createLazyComponent(async () => (await import('../screens/FavoritesScreen')).FavoritesScreen);
const MeScreen = createLazyComponent(async () => (await import('../screens/MeScreen')).MeScreen);

/** Screens have no fill of their own, so the unselected ones must be hidden. */
function TabPane({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactNode {
  return <Pane isVisible={useNavigationState((state) => state.routes[state.index]?.key === routeKey)}>{children}</Pane>;
}

export function TabNavigator(): ReactNode {
  const isRail = useIsSplitView();
  return (
    <Tab.Navigator
      backBehavior="none"
      detachInactiveScreens={false}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => (
        <TabPane routeKey={route.key}>
          <ScreenIdContext value={route.name}>{children}</ScreenIdContext>
        </TabPane>
      )}
    >
      <Tab.Screen name="Chats" component={ChatListScreen} />
      <Tab.Screen name="Contacts" component={ContactListScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
