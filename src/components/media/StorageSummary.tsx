// The storage total, with a stacked bar and the size of each category.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { STORAGE_FILLS } from '../../config/mediaTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { formatByteSize } from '../../i18n/byteSizeText';
import type { StorageCategory, StorageUsage } from '../../types/media';
import { GlassCard } from '../common/GlassCard';
import { PlainView } from '../common/plainElements';
import { ThemedText } from '../common/ThemedText';

export function StorageSummary({ usage }: { usage: StorageUsage }): ReactNode {
  const { t } = useAppTranslation();
  const fills = STORAGE_FILLS[usePalette().isDark ? 'dark' : 'light'];
  const categories = Object.entries(usage.categoryBytes) as [StorageCategory, number][];
  return (
    <GlassCard style={styles.card}>
      <View accessible aria-live="polite">
        <ThemedText variant="help" tone="secondary">
          {t('media.storage.total')}
        </ThemedText>
        <ThemedText testID="storage-total" variant="display">
          {formatByteSize(usage.totalBytes, t)}
        </ThemedText>
      </View>
      <PlainView aria-hidden style={styles.bar}>
        {categories.map(
          ([category, bytes]) =>
            bytes > 0 && (
              <PlainView key={category} style={{ flexGrow: bytes, flexBasis: 6, backgroundColor: fills[category] }} />
            ),
        )}
      </PlainView>
      {categories.map(([category, bytes]) => (
        <View accessible key={category} style={styles.row}>
          <PlainView style={[styles.swatch, { backgroundColor: fills[category] }]} />
          <ThemedText style={styles.name}>{t(`media.storage.categories.${category}`)}</ThemedText>
          <ThemedText testID={`storage-${category}`} variant="label">
            {formatByteSize(bytes, t)}
          </ThemedText>
        </View>
      ))}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 18 },
  bar: {
    height: 14,
    flexDirection: 'row',
    gap: 2,
    marginBottom: 6,
    borderRadius: CORNER_RADIUS.pill,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: 10 },
  swatch: { width: 12, height: 12, borderRadius: 6 },
  name: { flexGrow: 1 },
});
