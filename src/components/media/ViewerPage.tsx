// One image of the viewer: its name, Save and Share, and the zoomable picture or its download.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Attachment } from '../../domain/message/message';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAttachmentState } from '../../hooks/useAttachmentState';
import type { ImageSize } from '../../types/media';
import { formatFileName } from '../../utils/fileNames';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { AttachmentFrame } from './AttachmentFrame';
import { getExportActions } from './exportActions';
import type { LoadedAttachmentProps } from './mediaProps';
import { StoredImage } from './StoredImage';
import { ZoomFrame } from './ZoomFrame';

const MIN_ZOOM_RANGE = 4;

function FittedImage({ uri, attachment, frame }: { uri: string; attachment: Attachment; frame: ImageSize }): ReactNode {
  const { width = frame.width, height = frame.height, fileName } = attachment;
  const scale = Math.min(1, frame.width / width, frame.height / height);
  return (
    <ZoomFrame key={`${frame.width}x${frame.height}`} maxScale={Math.max(MIN_ZOOM_RANGE, 2 / scale)}>
      <View style={{ width: width * scale, height: height * scale }}>
        <StoredImage uri={uri} fit="contain" label={formatFileName(fileName)} />
      </View>
    </ZoomFrame>
  );
}

export function ViewerPage({ library, item, onClose }: LoadedAttachmentProps & { onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { runAction, errorText } = useAsyncAction();
  const state = useAttachmentState(library, item);
  const [frame, setFrame] = useState<ImageSize>();
  return (
    <>
      <View style={styles.header}>
        <IconButton icon="close" tone="inverse" label={t('common.close')} onPress={onClose} />
        <ThemedText role="heading" variant="label" tone="inverse" style={styles.fill}>
          {formatFileName(item.attachment.fileName)}
        </ThemedText>
        {getExportActions(library, item, t).map(({ label, icon, onSelect }) => (
          <IconButton
            key={icon}
            icon={icon}
            tone="inverse"
            label={label}
            disabled={state?.status !== 'stored'}
            onPress={() => runAction(onSelect)}
          />
        ))}
      </View>
      {errorText !== undefined && (
        <ThemedText role="alert" variant="help" tone="inverse" style={styles.error}>
          {errorText}
        </ThemedText>
      )}
      <View testID="viewer-frame" style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {state?.status === 'stored' && state.imageHeader ? (
          frame && <FittedImage uri={state.uri} attachment={item.attachment} frame={frame} />
        ) : (
          <View style={styles.download}>
            <AttachmentFrame item={item} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  error: { textAlign: 'center', padding: 8 },
  download: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
