// The attachment sheet: the Image and File pickers, or the preview of pasted and dropped files.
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
import { getErrorText } from '../../i18n/translator';
import type { OutgoingFile } from '../../services/media/attachmentSender';
import { getVisibleConversationId } from '../../stores/navigationStore';
import type { NamedFile } from '../../types/media';
import { LoadingState } from '../common/EmptyState';
import { PressableCard } from '../common/PressableCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { DroppedFileList } from './DroppedFileList';
import { RefusedFileList } from './RefusedFileList';

const SOURCES = [
  { kind: 'image', icon: 'image-outline' },
  { kind: 'file', icon: 'document-outline' },
] as const;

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
  return (
    <View style={styles.grid}>
      {SOURCES.map(({ kind, icon }) => (
        <PressableCard
          key={kind}
          aria-label={t(`chats.kinds.${kind}`)}
          onPress={() => runWithErrorToast(() => pickAndSend(kind))}
          style={styles.source}
        >
          <View style={[styles.tile, { backgroundColor: selectedFill }]}>
            <ThemedIcon name={icon} size={24} tone="accent" />
          </View>
          <ThemedText variant="label">{t(`chats.kinds.${kind}`)}</ThemedText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 12, padding: LAYOUT.formGutter, paddingTop: 8 },
  source: { flex: 1, alignItems: 'center', gap: 8, paddingVertical: 14 },
  tile: { width: 48, height: 48, borderRadius: CORNER_RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
