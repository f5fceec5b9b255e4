// An image in a bubble, in Favorites or in the shared media grid. A tap downloads it or opens the viewer.
// One that is not safe to decode is shown as a file.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { MEDIA_FILLS } from '../../config/mediaTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatFileName } from '../../utils/fileNames';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import type { LoadedAttachmentProps } from './mediaProps';
import { StoredImage } from './StoredImage';
import { TransferProgress } from './TransferProgress';
import { useAttachmentStatus } from './useAttachmentStatus';
import { useExportHandler } from './useExportHandler';

/** Fits the narrowest frame. */
const FILE_NAME_WIDTH = 14;

export function ImageAttachment(props: LoadedAttachmentProps): ReactNode {
  const { library, item, onLongPress } = props;
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  const { isStored, transfer, detailText, downloadHint } = useAttachmentStatus(props);
  const uri = useStore(library.fileStates, () => library.getPreviewUri(item));
  const isFile = useStore(library.fileStates, () => {
    const state = library.getAttachmentState(item);
    return state?.status === 'stored' && !state.imageHeader;
  });
  const hint = isFile ? t('common.save') : downloadHint;
  const handleExport = useExportHandler(props);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  useEffect(() => {
    if (isStored) void library.loadPreview(item);
  }, [library, item, isStored]);

  function handlePress(event: GestureResponderEvent): void {
    if (isFile) handleExport(event);
    else if (isStored)
      pushDetail('ImageViewer', {
        itemId: item.id,
        ...(item.conversationId && { conversationId: item.conversationId }),
      });
    else if (downloadHint) void library.downloadAttachment(item);
  }

  return (
    <View style={[styles.frame, (!uri || uri === undecodableUri) && styles.placeholder]}>
      <PressableSurface
        aria-label={hint ? undefined : t('chats.kinds.image')}
        onPress={handlePress}
        onLongPress={onLongPress}
        style={styles.surface}
      >
        {uri === undecodableUri ? (
          <ThemedText variant="detail" tone="inverse" style={styles.text}>
            {t('media.errors.undecodable')}
          </ThemedText>
        ) : (
          uri !== undefined && <StoredImage uri={uri} fit="cover" onError={() => setUndecodableUri(uri)} />
        )}
        {hint !== undefined && (
          <>
            <ThemedIcon
              name={isFile ? 'document-text-outline' : 'arrow-down-circle-outline'}
              size={30}
              tone="inverse"
            />
            {isFile && (
              <ThemedText variant="caption" tone="inverse" style={styles.text}>
                {formatFileName(item.attachment.fileName, FILE_NAME_WIDTH)}
              </ThemedText>
            )}
            <ThemedText variant={props.tileSide ? 'captionStrong' : 'label'} tone="inverse" style={styles.text}>
              {hint}
            </ThemedText>
            <ThemedText variant="caption" tone="inverse" style={styles.text}>
              {detailText}
            </ThemedText>
          </>
        )}
      </PressableSurface>
      {transfer && (
        <View style={styles.transfer}>
          <View style={styles.progress}>
            <ThemedText variant="caption" tone="inverse" numberOfLines={1}>
              {detailText}
            </ThemedText>
            <TransferProgress transfer={transfer} tone="inverse" />
          </View>
          <IconButton
            icon="close"
            tone="inverse"
            label={t('common.cancel')}
            disabled={!transfer.onCancel}
            onPress={transfer.onCancel}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: 12, overflow: 'hidden' },
  placeholder: { backgroundColor: MEDIA_FILLS.placeholder },
  surface: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'transparent' },
  text: { textAlign: 'center', paddingHorizontal: 6 },
  transfer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    backgroundColor: MEDIA_FILLS.controls,
  },
  progress: { flex: 1, gap: 3 },
});
