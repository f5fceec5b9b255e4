// The attachment sheet: Image, File and Shared note, or the preview of pasted and dropped files.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useNavigationStore } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFileSender } from '../../hooks/useFileSender';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { useOverlays } from '../../hooks/useOverlays';
import { useSharedNoteCreator } from '../../hooks/useSharedNotes';
import { getErrorText } from '../../i18n/translator';
import type { OutgoingFile } from '../../services/media/attachmentSender';
import { getVisibleConversationId } from '../../stores/navigationStore';
import type { NamedFile } from '../../types/media';
import type { MenuItem } from '../../types/overlays';
import { LoadingState } from '../common/EmptyState';
import { PressableCard } from '../common/PressableCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { DroppedFileList } from './DroppedFileList';
import { RefusedFileList } from './RefusedFileList';

interface AttachmentChooserProps {
  conversationId: string;
  droppedFiles?: NamedFile[];
  onClose(): void;
}

export function AttachmentChooser({ conversationId, droppedFiles, onClose }: AttachmentChooserProps): ReactNode {
  const { t } = useAppTranslation();
  const sendFiles = useFileSender(conversationId);
  const navigationStore = useNavigationStore();
  const { selectedFill } = usePalette();
  const { openSheet, showToast, runWithErrorToast } = useOverlays();
  const { runAction, isPending } = useAsyncAction();
  const createSharedNote = useSharedNoteCreator(conversationId);
  const library = useMediaLibrary();
  if (!library || isPending) return <LoadingState />;

  const submitFiles = (files: OutgoingFile[]): Promise<void> =>
    runAction(async () => {
      const refusals = await sendFiles(library, files);
      onClose();
      if (refusals.length === 0) return;
      // The sheet cannot open if the user has left the chat meanwhile.
      if (getVisibleConversationId(navigationStore.getState()) !== conversationId)
        return showToast({ title: t('media.refusalsTitle'), body: getErrorText(refusals[0]!.error, t), isError: true });
      openSheet({
        title: t('media.refusalsTitle'),
        renderContent: (closeSheet) => (
          <RefusedFileList
            library={library}
            conversationId={conversationId}
            initialRefusals={refusals}
            onClose={closeSheet}
          />
        ),
      });
    });

  const pickAndSend = async (kind: 'image' | 'file'): Promise<void> => {
    const files = await library.device.pickFiles(kind, true);
    if (files.length > 0) await submitFiles(files.map((file) => ({ ...file, kind })));
  };

  if (droppedFiles) return <DroppedFileList droppedFiles={droppedFiles} onSend={submitFiles} onEmpty={onClose} />;
  const sources: MenuItem[] = [
    { label: t('chats.kinds.image'), icon: 'image-outline', onSelect: () => pickAndSend('image') },
    { label: t('chats.kinds.file'), icon: 'document-outline', onSelect: () => pickAndSend('file') },
    { label: t('sharedNotes.kind'), icon: 'checkbox-outline', onSelect: () => createSharedNote().then(onClose) },
  ];
  return (
    <View style={styles.grid}>
      {sources.map(({ label, icon, onSelect }) => (
        <PressableCard key={icon} aria-label={label} onPress={() => runWithErrorToast(onSelect)} style={styles.source}>
          <View style={[styles.tile, { backgroundColor: selectedFill }]}>
            <ThemedIcon name={icon} size={24} tone="accent" />
          </View>
          <ThemedText variant="label" style={styles.label}>
            {label}
          </ThemedText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 12, padding: LAYOUT.formGutter, paddingTop: 8 },
  source: { flex: 1, alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 14 },
  label: { textAlign: 'center' },
  tile: { width: 48, height: 48, borderRadius: CORNER_RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
