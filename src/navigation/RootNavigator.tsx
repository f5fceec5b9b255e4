// The signed-in app: the tabs, the screens above them, and the overlays beside the navigator.
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { CallOverlay } from '../components/calls/CallOverlay';
import { LocalStateGate } from '../components/common/LocalStateGate';
import { SkyBackground } from '../components/common/SkyBackground';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { UpdatePrompt } from '../components/settings/UpdatePrompt';
import { useAppTranslation } from '../context/TranslationContext';
import { useIsSplitView } from '../hooks/useIsSplitView';
import type { AppRouteParams, DetailRouteParams } from '../types/routes';
import { KeyboardShortcuts } from './KeyboardShortcuts';
import { DETAIL_ROUTES, LINKING_OPTIONS } from './linking';
import { NotificationRouter } from './NotificationRouter';
import { PaneLayout } from './PaneLayout';
import { TabNavigator } from './TabNavigator';
import { WindowTitle } from './WindowTitle';

const Stack = createNativeStackNavigator<AppRouteParams>();
const NAVIGATION_THEME: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };

export function RootNavigator(): ReactNode {
  const { t } = useAppTranslation();
  const hasPanes = useIsSplitView() || Platform.OS === 'web';
  return (
    <NavigationContainer theme={NAVIGATION_THEME} linking={LINKING_OPTIONS} documentTitle={{ enabled: false }}>
      <UpdatePrompt />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, descriptors, children }) =>
          hasPanes ? <PaneLayout stack={state.routes.map(({ key }) => descriptors[key]!)} /> : <>{children}</>
        }
        screenLayout={({ route, children }) => {
          const screen = route.name === 'Tabs' ? children : <LocalStateGate>{children}</LocalStateGate>;
          // A native transition shows two screens at once, so each needs its own background.
          return hasPanes ? screen : <SkyBackground>{screen}</SkyBackground>;
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(DETAIL_ROUTES).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name as keyof DetailRouteParams} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <WindowTitle appName={t('common.appName')} />
      <NotificationRouter />
      {Platform.OS === 'web' && <KeyboardShortcuts />}
      <CallOverlay />
      <OverlayHost />
    </NavigationContainer>
  );
}
