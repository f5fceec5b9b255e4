// A notice with buttons beside a text field. Where it would leave the field no space, it starts collapsed to two lines.
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { BarFontScale } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { IconButton } from './IconButton';
import { InlineBanner, type InlineBannerProps } from './InlineBanner';
import { useIsShortForText } from './useTextScale';

/** The window height that the expanded notice needs at a text scale of 1. */
const MIN_WINDOW_HEIGHT = 600;

/** `children` are the buttons. */
export function ActionNotice({ children, ...bannerProps }: InlineBannerProps): ReactNode {
  const { t } = useAppTranslation();
  const isCollapsible = useIsShortForText(MIN_WINDOW_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded;
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="always" style={styles.notice}>
      <InlineBanner {...bannerProps} maxLineCount={isCollapsed ? 2 : undefined}>
        {isCollapsible && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('common.moreActions')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </InlineBanner>
      {!isCollapsed && (
        <View style={styles.buttons}>
          <BarFontScale>{children}</BarFontScale>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, marginTop: 8 },
  toggle: { alignSelf: 'flex-start', marginLeft: -10, marginRight: -14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: LAYOUT.listGutter, paddingBottom: 4 },
});
