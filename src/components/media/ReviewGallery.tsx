// The photos and videos of the review step: a large picture of the selected one, its actions, and all of them in order.
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS } from '../../config/designTokens';
import { MEDIA_FILLS, PILL_FILL } from '../../config/mediaTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { DraftEntry, MediaDraft } from '../../services/media/mediaDraft';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import { formatFileName } from '../../utils/fileNames';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { recoverFocus } from '../common/screenFocus';
import { ThemedIcon } from '../common/ThemedIcon';
import type { StoredImageProps } from './mediaProps';
import { EntrySummary } from './ReviewFileCard';
import { StoredImage } from './StoredImage';

interface ReviewGalleryProps {
  library: MediaLibrary;
  draft: MediaDraft;
  entries: DraftEntry[];
}

function EntryPicture({
  library,
  entry: { item },
  fit,
}: { library: MediaLibrary; entry: DraftEntry } & Pick<StoredImageProps, 'fit'>): ReactNode {
  const { t } = useAppTranslation();
  const uri = useStore(
    library.fileStates,
    () => item && (library.getPreviewUri(item) ?? library.getInlinePreviewUri(item)),
  );
  if (!uri) return <ActivityIndicator aria-label={t('common.loading')} color="white" />;
  return (
    <>
      <StoredImage uri={uri} fit={fit} />
      {item?.attachment.video && (
        <View style={styles.videoMark}>
          <ThemedIcon name="videocam" size={fit === 'cover' ? 14 : 24} tone="inverse" />
        </View>
      )}
    </>
  );
}

export function ReviewGallery({ library, draft, entries }: ReviewGalleryProps): ReactNode {
  const { t } = useAppTranslation();
  const { text } = usePalette();
  const [chosenIndex, setChosenIndex] = useState(0);
  const index = Math.min(chosenIndex, entries.length - 1);
  const selectedEntry = entries[index]!;
  const selectedTileRef = useRef<View>(null);

  function moveEntry(offset: number): void {
    draft.swapEntries(selectedEntry.id, entries[index + offset]!.id);
    setChosenIndex(index + offset);
    // A move to either end disables the pressed button.
    requestAnimationFrame(() => recoverFocus(selectedTileRef.current));
  }

  return (
    <View style={styles.gallery}>
      <View aria-busy={entries.some(({ item }) => !item)} style={[styles.picture, styles.largePicture]}>
        <EntryPicture library={library} entry={selectedEntry} fit="contain" />
      </View>
      <View style={styles.summary}>
        <EntrySummary draft={draft} entry={selectedEntry}>
          {entries.length > 1 && (
            <>
              <IconButton
                icon="arrow-back"
                label={t('media.moveEarlier')}
                disabled={index === 0}
                onPress={() => moveEntry(-1)}
              />
              <IconButton
                icon="arrow-forward"
                label={t('media.moveLater')}
                disabled={index === entries.length - 1}
                onPress={() => moveEntry(1)}
              />
            </>
          )}
        </EntrySummary>
      </View>
      {entries.length > 1 && (
        <View role="radiogroup" aria-label={t('media.album', { total: entries.length })} style={styles.tiles}>
          {entries.map((entry, entryIndex) => (
            <PressableSurface
              key={entry.id}
              ref={entryIndex === index ? selectedTileRef : undefined}
              role="radio"
              aria-label={formatFileName(entry.file.fileName)}
              aria-checked={entryIndex === index}
              onPress={() => setChosenIndex(entryIndex)}
              style={[styles.tile, entryIndex === index && { borderColor: text.accent }]}
            >
              <View style={styles.picture}>
                <EntryPicture library={library} entry={entry} fit="cover" />
              </View>
            </PressableSurface>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: 4 },
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.small,
    overflow: 'hidden',
    backgroundColor: MEDIA_FILLS.controls,
  },
  largePicture: { height: 240, borderRadius: CORNER_RADIUS.control },
  summary: { paddingLeft: 4 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '20%',
    aspectRatio: 1,
    padding: 1,
    borderWidth: 2.5,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.control,
  },
  videoMark: { padding: 7, borderRadius: CORNER_RADIUS.pill, backgroundColor: PILL_FILL },
});
