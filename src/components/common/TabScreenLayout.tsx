// The frame of a tab's screen: large title, actions and status banners.
import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../../config/designTokens';
import { useIsPaneVisible } from './Pane';
import { recoverFocus } from './screenFocus';
import { StatusBanners } from './StatusBanners';
import { ThemedText } from './ThemedText';

export function TabScreenLayout({
  title,
  actions,
  children,
}: {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const isVisible = useIsPaneVisible();
  const headerRef = useRef<View>(null);
  const hasSwitchedTabs = useNavigationState(({ history = [] }) => history.length > 1);
  useEffect(() => {
    if (isVisible && hasSwitchedTabs) recoverFocus(headerRef.current);
  }, [isVisible, hasSwitchedTabs]);
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View ref={headerRef} tabIndex={-1} style={styles.header}>
        <ThemedText role="heading" variant="display" style={styles.title}>
          {title}
        </ThemedText>
        {actions}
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
  title: { flexGrow: 1, paddingLeft: 4 },
});
