// Wraps each screen of the stack: names it for its components and, on phones, frames it for the native stack.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SkyBackground } from '../components/common/SkyBackground';
import { useNavigationStore, useOverlayStore } from '../context/AccountContext';
import { ScreenIdContext, useScreenId } from '../context/ScreenContext';
import { getScreenId, PREFERRED_PLACEMENTS } from '../domain/navigation/appLocation';
import { HAS_PANES } from '../hooks/useIsSplitView';
import type { UnsavedWork } from '../types/overlays';
import type { DetailRoute } from '../types/routes';

function NativeScreenFrame({ isFullBleed, children }: PropsWithChildren<{ isFullBleed: boolean }>): ReactNode {
  const navigation = useNavigation();
  const store = useNavigationStore();
  const { confirmDiscard } = useOverlayStore();
  const screenId = useScreenId();
  const { left, right } = useSafeAreaInsets();
  const listOwnWork = (): UnsavedWork[] => store.getState().unsavedWork.filter((work) => work.screenId === screenId);
  // The back swipe is the one way out that does not pass through `useAppNavigation`.
  usePreventRemove(
    useStore(store, () => listOwnWork().length > 0),
    ({ data }) => confirmDiscard(listOwnWork(), () => navigation.dispatch(data.action)),
  );
  // A native transition shows two screens at once, so each needs its own background.
  return (
    <SkyBackground>
      <View style={[{ flex: 1 }, !isFullBleed && { marginLeft: left, marginRight: right }]}>{children}</View>
    </SkyBackground>
  );
}

export function ScreenFrame({
  route,
  children,
}: PropsWithChildren<{ route: DetailRoute | { name: 'Tabs' } }>): ReactNode {
  const isTabs = route.name === 'Tabs';
  const isFullBleed = !isTabs && PREFERRED_PLACEMENTS[route.name] === 'window';
  return (
    <ScreenIdContext value={isTabs ? undefined : getScreenId(route)}>
      {HAS_PANES ? children : <NativeScreenFrame isFullBleed={isFullBleed}>{children}</NativeScreenFrame>}
    </ScreenIdContext>
  );
}
