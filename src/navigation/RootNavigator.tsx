// The signed-in app: the tabs, the screens above them, and the call and overlays beside the navigator.
import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useCallback, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';
import { CallDock } from '../components/calls/CallDock';
import { CallOverlay } from '../components/calls/CallOverlay';
import { FileDropTarget } from '../components/media/FileDropTarget';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { UpdatePrompt } from '../components/settings/UpdatePrompt';
import { PrivateCopyToast } from '../components/sharedNotes/PrivateCopyToast';
import { useAccountClient, useNavigationStore } from '../context/AccountContext';
import { NavigatorContext, type ResetNavigator } from '../context/NavigatorContext';
import { useAppTranslation } from '../context/TranslationContext';
import { applyLocation, buildInitialState, readLocation } from '../domain/navigation/navigatorState';
import { getPaneCount, HAS_PANES, subscribeToWindowSize } from '../hooks/useIsSplitView';
import type { AppRouteParams, DetailRouteParams } from '../types/routes';
import { InvitationRouter } from './InvitationRouter';
import { KeyboardShortcuts } from './KeyboardShortcuts';
import { DETAIL_ROUTES } from './linking';
import { NotificationRouter } from './NotificationRouter';
import { PaneLayout } from './PaneLayout';
import { ScreenFrame } from './ScreenFrame';
import { readInitialLocation, SystemNavigation } from './SystemNavigation';
import { TabNavigator } from './TabNavigator';
import { WindowTitle } from './WindowTitle';

const Stack = createNativeStackNavigator<AppRouteParams>();
const NAVIGATION_THEME: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };
/** From iOS 26, the default back swipe starts anywhere, and would take drags on a waveform or a zoomed image. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const ScreenStack = memo(function ScreenStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={HAS_PANES ? ({ descriptors }) => <PaneLayout descriptors={Object.values(descriptors)} /> : undefined}
      screenLayout={({ route, children }) => <ScreenFrame route={route}>{children}</ScreenFrame>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(DETAIL_ROUTES).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name as keyof DetailRouteParams} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
});

export function RootNavigator(): ReactNode {
  const { t } = useAppTranslation();
  const { calls, deviceId } = useAccountClient();
  const store = useNavigationStore();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() => {
    const location = readInitialLocation(deviceId);
    // Before the first render of the screens, which read the store.
    store.setState({ location, paneCount: getPaneCount() });
    return buildInitialState(location);
  });
  const root = useNavigationContainerRef();
  const resetNavigator = useCallback<ResetNavigator>(
    (target) => {
      const state = root.getRootState()!;
      root.dispatch({ ...CommonActions.reset(applyLocation(state, target)), target: state.key });
      return readLocation(root.getRootState()!);
    },
    [root],
  );

  useLayoutEffect(() => subscribeToWindowSize(() => store.setState({ paneCount: getPaneCount() })), [store]);
  useLayoutEffect(
    () => calls.store.subscribe(({ call }) => store.setState({ isCallFullScreen: call?.isMinimized === false })),
    [calls, store],
  );

  return (
    <NavigatorContext value={resetNavigator}>
      <NavigationContainer
        ref={root}
        theme={NAVIGATION_THEME}
        initialState={initialState}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
        onStateChange={(state) => state && store.setState({ location: readLocation(state) })}
      >
        <OverlayHost call={<CallOverlay />}>
          <UpdatePrompt />
          <CallDock>
            <ScreenStack />
          </CallDock>
        </OverlayHost>
        <WindowTitle appName={t('common.appName')} />
        {isReady && <NotificationRouter />}
        {isReady && <InvitationRouter />}
        <PrivateCopyToast />
        <KeyboardShortcuts />
        <FileDropTarget />
        {/* Mounted last, so that its back handler runs before the container's. */}
        {isReady && <SystemNavigation />}
      </NavigationContainer>
    </NavigatorContext>
  );
}
