// The date pill and the unread divider between messages.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useDateFormat } from '../../context/DateFormatContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { ThemedText } from '../common/ThemedText';

export function DateSeparator({ timeMs }: { timeMs: number }): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate, getAgeInDays } = useDateFormat();
  const ageInDays = Math.max(0, getAgeInDays(timeMs));
  return (
    <ThemedText variant="caption" tone="secondary" style={[styles.date, { borderColor: usePalette().divider }]}>
      {[t('chats.today'), t('chats.yesterday')][ageInDays] ?? formatDate(timeMs, 'longDate')}
    </ThemedText>
  );
}

export function UnreadDivider(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <ThemedText
      variant="captionStrong"
      tone="accent"
      style={[styles.unread, { backgroundColor: usePalette().selectedFill }]}
    >
      {t('chats.unreadDivider')}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  date: {
    alignSelf: 'center',
    marginVertical: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
  },
  unread: { marginVertical: 8, paddingVertical: 5, textAlign: 'center' },
});
