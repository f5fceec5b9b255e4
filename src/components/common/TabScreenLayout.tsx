// The frame of a tab's screen: large title, actions and status banners.
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import { useScreenId } from '../../context/ScreenContext';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { focusTopScreen, isFocusLost, SCREEN_PROPS } from './screenFocus';
import { StatusBanners } from './StatusBanners';
import { ThemedText } from './ThemedText';
import { useIsShortWindow } from './useIsShortWindow';

export function TabScreenLayout({
  title,
  actions,
  children,
}: {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const isVisible = useIsScreenVisible();
  // At start-up the focus stays on the document, so that the first Tab key reaches the tabs.
  const isStartupRef = useRef(useScreenId() === 'Chats');
  useEffect(() => {
    if (isVisible && !isStartupRef.current && isFocusLost()) focusTopScreen();
    isStartupRef.current = false;
  }, [isVisible]);
  return (
    <View {...SCREEN_PROPS} style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View tabIndex={-1} style={[styles.header, useIsShortWindow() && styles.shortHeader]}>
        <ThemedText role="heading" variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE.bar} style={styles.title}>
          {title}
        </ThemedText>
        <View style={styles.actions}>{actions}</View>
      </View>
      {isVisible && <StatusBanners />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 8,
    paddingHorizontal: LAYOUT.listGutter,
    paddingVertical: 12,
  },
  shortHeader: { minHeight: 52, paddingVertical: 4 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8, marginLeft: 'auto' },
  title: { flexGrow: 1, paddingLeft: 4 },
});
