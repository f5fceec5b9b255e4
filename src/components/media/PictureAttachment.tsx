// A photo or a video in a bubble, in Favorites or in a grid. A tap downloads it or opens the viewer.
// An image that is not safe to decode is shown as a file.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS, MAX_FONT_SCALE } from '../../config/designTokens';
import { PILL_FILL } from '../../config/mediaTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCallDuration } from '../../utils/callDuration';
import { formatFileName } from '../../utils/fileNames';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import type { LoadedAttachmentProps } from './mediaProps';
import { PicturePreview } from './PicturePreview';
import { TransferProgress } from './TransferProgress';
import { useAttachmentStatus } from './useAttachmentStatus';
import { useExportHandler } from './useExportHandler';

/** Fits the narrowest frame. */
const FILE_NAME_WIDTH = 14;

/** `isAtEdge` leaves the middle of a small picture visible. */
function TextPill({ text, isAtEdge }: { text: string; isAtEdge?: boolean }): ReactNode {
  return (
    <ThemedText
      variant="caption"
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      tone="inverse"
      style={[styles.pill, isAtEdge && styles.edgePill]}
    >
      {text}
    </ThemedText>
  );
}

export function PictureAttachment(props: LoadedAttachmentProps): ReactNode {
  const { library, item, isInViewer, onLongPress } = props;
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  const { isStored, transfer, detailText, downloadHint } = useAttachmentStatus(props);
  const { objectKey, fileName, durationMs = 0 } = item.attachment;
  const isVideo = item.kind !== 'image';
  const isCompact = props.layout === 'tile' && !isInViewer;
  const [undecodableKey, setUndecodableKey] = useState<string>();
  const isFile = useStore(library.fileStates, () => {
    const state = library.getAttachmentState(item);
    return !isVideo && state?.status === 'stored' && (!state.imageHeader || undecodableKey === objectKey);
  });
  const handleExport = useExportHandler(props);
  const hint = isFile ? t('common.save') : downloadHint;
  const duration = formatCallDuration(Math.max(1, Math.round(durationMs / 1_000)));
  const kindLabel = isVideo ? `${t('media.video')}, ${duration}` : t('chats.kinds.image');

  function handlePress(event: GestureResponderEvent): void {
    if (isFile) return handleExport(event);
    if (downloadHint) void library.downloadAttachment(item);
    if (isInViewer || !(isStored || isVideo)) return;
    pushDetail('ImageViewer', { itemId: item.id, ...(item.conversationId && { conversationId: item.conversationId }) });
  }

  return (
    <View style={[styles.frame, props.layout !== 'tile' && styles.rounded]}>
      <PressableSurface
        aria-label={hint ? `${kindLabel}, ${hint}, ${detailText}` : kindLabel}
        onPress={handlePress}
        onLongPress={onLongPress}
        style={styles.surface}
      >
        <PicturePreview library={library} item={item} onError={() => setUndecodableKey(objectKey)} />
        {!transfer && (isVideo || (hint !== undefined && !isCompact)) && (
          <View style={styles.circle}>
            <ThemedIcon
              name={isVideo ? 'play' : isFile ? 'document-text-outline' : 'arrow-down'}
              size={22}
              tone="inverse"
            />
          </View>
        )}
        {isFile && <TextPill text={formatFileName(fileName, FILE_NAME_WIDTH)} />}
        {hint !== undefined && !(isVideo && isCompact) && <TextPill text={hint} isAtEdge={isCompact} />}
        {hint !== undefined && !isCompact && <TextPill text={detailText} />}
        {isVideo && (
          <View style={styles.duration}>
            <TextPill text={duration} />
          </View>
        )}
      </PressableSurface>
      {transfer && (
        <View style={styles.transfer}>
          <IconButton
            icon="close"
            tone="inverse"
            label={t('common.cancel')}
            onPress={transfer.onCancel}
            style={styles.circle}
          />
          {!isCompact && <TextPill text={detailText} />}
          <View style={[styles.progress, isCompact && transfer.percent === 0 && styles.hidden]}>
            <TransferProgress transfer={transfer} tone="inverse" />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden' },
  rounded: { borderRadius: CORNER_RADIUS.control },
  surface: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: 4,
    backgroundColor: 'transparent',
  },
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: PILL_FILL,
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 1,
    textAlign: 'center',
    borderRadius: CORNER_RADIUS.small,
    overflow: 'hidden',
    backgroundColor: PILL_FILL,
  },
  edgePill: { position: 'absolute', top: 0, left: 0, right: 0, paddingHorizontal: 1, borderRadius: 0 },
  duration: { position: 'absolute', top: 6, left: 6 },
  transfer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0 },
  progress: { width: 60, padding: 2, borderRadius: CORNER_RADIUS.pill, backgroundColor: PILL_FILL },
});
