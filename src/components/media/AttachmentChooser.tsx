// The attachment sheet: its sources or, once there are files, their review.
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { useOverlays } from '../../hooks/useOverlays';
import { useSharedNoteCreator } from '../../hooks/useSharedNotes';
import type { FileBatch } from '../../services/media/mediaDraft';
import type { PickerSource } from '../../types/media';
import type { MenuItem } from '../../types/overlays';
import { LoadingState } from '../common/EmptyState';
import { PressableCard } from '../common/PressableCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { useIsNarrowWindow } from '../common/useTextScale';
import { MediaReview } from './MediaReview';

interface AttachmentChooserProps {
  conversationId: string;
  batch?: FileBatch;
  hasCamera: boolean;
  onPick(source: PickerSource): void;
  onClose(): void;
}

export function AttachmentChooser({ batch, hasCamera, ...props }: AttachmentChooserProps): ReactNode {
  const { conversationId, onPick, onClose } = props;
  const { t } = useAppTranslation();
  const { selectedFill } = usePalette();
  const { runWithErrorToast } = useOverlays();
  const createSharedNote = useSharedNoteCreator(conversationId);
  const hasTwoColumns = useIsNarrowWindow(LAYOUT.tileRowMinWidth);
  const library = useMediaLibrary();
  if (!library) return <LoadingState />;
  // A device with a camera has an on-screen keyboard.
  if (batch) return <MediaReview {...props} library={library} batch={batch} focusesCaption={!hasCamera} />;

  const sources = compact<MenuItem | false>([
    { label: t('media.imageOrVideo'), icon: 'images-outline', onSelect: () => onPick('media') },
    hasCamera && { label: t('media.camera'), icon: 'camera-outline', onSelect: () => onPick('camera') },
    { label: t('chats.kinds.file'), icon: 'document-outline', onSelect: () => onPick('file') },
    { label: t('sharedNotes.kind'), icon: 'checkbox-outline', onSelect: () => createSharedNote().then(onClose) },
  ]);
  return (
    <View style={styles.grid}>
      {sources.map(({ label, icon, onSelect }) => (
        <PressableCard
          key={icon}
          aria-label={label}
          onPress={() => runWithErrorToast(onSelect)}
          style={[styles.source, hasTwoColumns && styles.wideSource]}
        >
          <View style={[styles.tile, { backgroundColor: selectedFill }]}>
            <ThemedIcon name={icon} size={24} tone="accent" />
          </View>
          <ThemedText variant={hasCamera ? 'captionStrong' : 'label'} style={styles.label}>
            {label}
          </ThemedText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: LAYOUT.listGutter, paddingTop: 8 },
  source: { flex: 1, alignItems: 'center', gap: 8, paddingHorizontal: 2, paddingVertical: 14 },
  wideSource: { minWidth: '40%' },
  label: { maxWidth: '100%', textAlign: 'center' },
  tile: { width: 48, height: 48, borderRadius: CORNER_RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
