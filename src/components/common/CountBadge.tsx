// An unread count.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BADGE_FILLS, CORNER_RADIUS } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { MAX_BADGE_COUNT } from '../../domain/conversation/conversationLimits';
import { ThemedText } from './ThemedText';

export function CountBadge({
  count,
  fill,
  style,
}: {
  count: number;
  fill: keyof typeof BADGE_FILLS;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useAppTranslation();
  return (
    <View
      role="img"
      aria-label={t('common.unreadCount', { count })}
      style={[styles.badge, { backgroundColor: BADGE_FILLS[fill] }, style]}
    >
      <ThemedText variant="captionStrong" tone="inverse" maxFontSizeMultiplier={1.3}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </ThemedText>
    </View>
  );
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
