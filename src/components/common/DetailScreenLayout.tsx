// The frame of a screen above the tabs: Back, title, actions and, in the phone layout, the status banners.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import { IconButton } from './IconButton';
import { useIsPaneVisible } from './Pane';
import { useInitialFocus } from './screenFocus';
import { StatusBanners } from './StatusBanners';
import { ThemedText } from './ThemedText';

interface DetailScreenLayoutProps {
  /** A string is centered; an element fills the space between Back and the actions. */
  title: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** The only part that renders when the pane's visibility changes. */
function HeaderFrame({ children }: PropsWithChildren): ReactNode {
  const isSplitView = useIsSplitView();
  const isVisible = useIsPaneVisible();
  const headerRef = useInitialFocus(isVisible);
  return (
    <View ref={headerRef} tabIndex={-1} style={[styles.divider, { borderBottomColor: usePalette().divider }]}>
      {children}
      {!isSplitView && isVisible && <StatusBanners />}
    </View>
  );
}

export function DetailScreenLayout({ title, actions, children }: DetailScreenLayoutProps): ReactNode {
  const { t } = useAppTranslation();
  const { goBack } = useAppNavigation();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() }]}>
      <HeaderFrame>
        <View style={styles.header}>
          <IconButton icon="chevron-back" iconSize={24} label={t('common.back')} onPress={goBack} />
          {typeof title === 'string' ? (
            <ThemedText role="heading" variant="header" numberOfLines={2} style={styles.title}>
              {title}
            </ThemedText>
          ) : (
            title
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      </HeaderFrame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  divider: { borderBottomWidth: 1 },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingVertical: 4 },
  title: { flex: 1, textAlign: 'center' },
  actions: { minWidth: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
