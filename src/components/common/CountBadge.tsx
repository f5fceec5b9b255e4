// An unread count, or another mark of that shape.
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BADGE_FILLS, CORNER_RADIUS, MAX_FONT_SCALE } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { MAX_BADGE_COUNT } from '../../domain/conversation/conversationLimits';
import { PlainView } from './plainElements';
import { ThemedText } from './ThemedText';

interface BadgeProps {
  fill: keyof typeof BADGE_FILLS;
  style?: StyleProp<ViewStyle>;
}

export function SymbolBadge({ symbol, label, fill, style }: BadgeProps & { symbol: string; label: string }): ReactNode {
  return (
    <PlainView role="img" aria-label={label} style={[styles.badge, { backgroundColor: BADGE_FILLS[fill] }, style]}>
      <ThemedText variant="captionStrong" tone="inverse" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {symbol}
      </ThemedText>
    </PlainView>
  );
}

export function CountBadge({ count, ...props }: BadgeProps & { count: number }): ReactNode {
  const { t } = useAppTranslation();
  const symbol = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  return <SymbolBadge {...props} symbol={symbol} label={t('common.unreadCount', { count })} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: CORNER_RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
