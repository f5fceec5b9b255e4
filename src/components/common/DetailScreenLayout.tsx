// The frame of a screen above the tabs: Back or Close, title, actions and, in the phone layout, the status banners.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LAYOUT } from '../../config/designTokens';
import { useNavigationStore } from '../../context/AccountContext';
import { BarFontScale, usePalette } from '../../context/PaletteContext';
import { useScreenId } from '../../context/ScreenContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getPlacement, getScreenId } from '../../domain/navigation/appLocation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import type { NavigationState } from '../../stores/navigationStore';
import { IconButton } from './IconButton';
import { PlainView } from './plainElements';
import { SCREEN_PROPS, useInitialFocus } from './screenFocus';
import { StatusBanners } from './StatusBanners';
import { ThemedText } from './ThemedText';

interface DetailScreenLayoutProps {
  /** A string is centered; an element fills the space between Back and the actions. */
  title: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** The only part that renders when the screen's visibility changes. */
function HeaderFrame({ children }: PropsWithChildren): ReactNode {
  const isSplitView = useIsSplitView();
  const isVisible = useIsScreenVisible();
  const headerRef = useInitialFocus(isVisible);
  return (
    <PlainView ref={headerRef} tabIndex={-1} style={[styles.divider, { borderBottomColor: usePalette().divider }]}>
      <BarFontScale>{children}</BarFontScale>
      {!isSplitView && isVisible && <StatusBanners />}
    </PlainView>
  );
}

/** A conversation beside its list has no exit, unless it covers a screen that the list does not lead back to. */
function getExitKind({ location, paneCount }: NavigationState, screenId?: string): 'back' | 'close' | undefined {
  const stack = Object.values(location.stacks).find((routes) => routes.map(getScreenId).includes(screenId!)) ?? [];
  const index = stack.map(getScreenId).indexOf(screenId!);
  const [lowerPlacement, placement] = [index - 1, index].map((routeIndex) =>
    getPlacement(stack, routeIndex, paneCount),
  );
  if (placement === 'panel' && lowerPlacement === 'main') return 'close';
  const hasOnlyChats = stack.slice(0, index + 1).every(({ name }) => name === 'Conversation');
  return placement === 'main' && hasOnlyChats ? undefined : 'back';
}

function ExitButton(): ReactNode {
  const { t } = useAppTranslation();
  const { goBack } = useAppNavigation();
  const screenId = useScreenId();
  const kind = useStore(useNavigationStore(), (state) => getExitKind(state, screenId));
  if (!kind) return <PlainView style={styles.gutter} />;
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      iconSize={24}
      label={t(`common.${kind}`)}
      onPress={goBack}
    />
  );
}

export function DetailScreenLayout({ title, actions, children }: DetailScreenLayoutProps): ReactNode {
  return (
    <View
      {...SCREEN_PROPS}
      style={[styles.screen, { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() }]}
    >
      <HeaderFrame>
        <PlainView style={styles.header}>
          <ExitButton />
          {typeof title === 'string' ? (
            <ThemedText role="heading" variant="header" numberOfLines={2} style={styles.title}>
              {title}
            </ThemedText>
          ) : (
            title
          )}
          <PlainView style={styles.actions}>{actions}</PlainView>
        </PlainView>
      </HeaderFrame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  divider: { borderBottomWidth: 1 },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingVertical: 4 },
  gutter: { width: 6 },
  title: { flex: 1, textAlign: 'center' },
  actions: { minWidth: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
