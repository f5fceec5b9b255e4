// The images and files among a conversation's stored messages, newest first.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { useMediaItems } from '../../hooks/useMediaItems';
import { ActionButton } from '../common/ActionButton';
import { GlassCard } from '../common/GlassCard';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedText } from '../common/ThemedText';
import { AttachmentFrame } from './AttachmentFrame';

const INITIAL_ITEM_COUNT = 6;
const PAGE_SIZE = 24;
const MIN_TILE_SIDE = 110;
const TILE_GAP = 6;

export function SharedMediaList({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const items = useMediaItems(conversationId)
    ?.filter(({ kind }) => kind !== 'voice')
    .reverse();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const [width, setWidth] = useState(3 * MIN_TILE_SIDE);
  const columnCount = Math.max(3, Math.floor(width / MIN_TILE_SIDE));
  const tileSide = Math.floor((width - TILE_GAP * (columnCount - 1)) / columnCount);
  const [images, files] = ['image', 'file'].map((kind) =>
    (items ?? []).slice(0, visibleCount).filter((item) => item.kind === kind),
  );

  return (
    <View
      testID="shared-media"
      style={styles.section}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <SectionLabel text={t('media.sharedMedia')} />
      {items?.length === 0 && (
        <GlassCard>
          <ThemedText variant="help" tone="secondary">
            {t('media.sharedMediaEmpty')}
          </ThemedText>
        </GlassCard>
      )}
      {images!.length > 0 && (
        <View style={styles.grid}>
          {images!.map((item) => (
            <AttachmentFrame key={item.id} item={item} tileSide={tileSide} />
          ))}
        </View>
      )}
      {files!.map((item) => (
        <GlassCard key={item.id} style={styles.fileCard}>
          <AttachmentFrame item={item} tileSide={tileSide} />
        </GlassCard>
      ))}
      {items && items.length > visibleCount && (
        <ActionButton
          isCompact
          variant="text"
          label={t('media.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: LAYOUT.rowGap },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  fileCard: { paddingVertical: 6 },
});
