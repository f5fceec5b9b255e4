// One page of the viewer: a zoomable photo, a playing video, or the download of either.
import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getVisualSize, isPreviewCropped } from '../../domain/media/mediaItems';
import { useAttachmentState } from '../../hooks/useAttachmentState';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { ImageSize } from '../../types/media';
import { formatFileName } from '../../utils/fileNames';
import { ThemedText } from '../common/ThemedText';
import { AttachmentFrame } from './AttachmentFrame';
import type { LoadedAttachmentProps, ZoomFrameProps } from './mediaProps';
import { PicturePreview } from './PicturePreview';
import { StoredImage } from './StoredImage';
import { canUseVideoPlayer } from './videoAvailability';
import { VideoSurface } from './VideoSurface';
import { ZoomFrame } from './ZoomFrame';

const MIN_ZOOM_RANGE = 4;
/** Fits the download's text. */
const MIN_PLACEHOLDER_SIDE = 200;

interface ViewerPageProps extends LoadedAttachmentProps, Pick<ZoomFrameProps, 'isCurrent' | 'onZoomChange'> {
  frame: ImageSize;
}

function VideoPage({ library, item: { attachment }, uri }: LoadedAttachmentProps & { uri: string }): ReactNode {
  const { t } = useAppTranslation();
  const isVisible = useIsScreenVisible();
  const canPlay = useStore(useAccountClient().calls.store, canUseVideoPlayer);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => library.preferences.holdInUse(attachment.objectKey), [library, attachment.objectKey]);
  if (canPlay && !hasFailed)
    return (
      <VideoSurface
        uri={uri}
        label={formatFileName(attachment.fileName)}
        isVisible={isVisible}
        onError={() => setHasFailed(true)}
      />
    );
  return (
    <ThemedText role="alert" tone="inverse" style={styles.error}>
      {t(canPlay ? 'media.errors.unplayable' : 'media.errors.videoInCall')}
    </ThemedText>
  );
}

export const ViewerPage = memo(function ViewerPage({ library, item, frame, ...zoomProps }: ViewerPageProps): ReactNode {
  const state = useAttachmentState(library, item);
  const { attachment } = item;
  const { width, height } = getVisualSize(attachment);
  const scale = Math.min(item.kind === 'image' ? 1 : Infinity, frame.width / width, frame.height / height);
  const size = { width: width * scale, height: height * scale };

  if (state?.status === 'stored' && state.imageHeader) {
    return (
      <ZoomFrame key={`${frame.width}x${frame.height}`} {...zoomProps} maxScale={Math.max(MIN_ZOOM_RANGE, 2 / scale)}>
        <View style={size}>
          {/* A thumbnail shows at once, while a large photo decodes. */}
          {attachment.mime === 'image/jpeg' && !isPreviewCropped(attachment) && (
            <PicturePreview library={library} item={item} />
          )}
          <StoredImage uri={state.uri} fit="contain" label={formatFileName(attachment.fileName)} />
        </View>
      </ZoomFrame>
    );
  }
  return (
    <View style={styles.page}>
      {state?.status === 'stored' && item.kind !== 'image' && zoomProps.isCurrent ? (
        <VideoPage library={library} item={item} uri={state.uri} />
      ) : (
        <View style={[size, styles.placeholder]}>
          {zoomProps.isCurrent ? (
            <AttachmentFrame isInViewer item={item} layout="tile" />
          ) : (
            <PicturePreview library={library} item={item} />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  placeholder: { minWidth: MIN_PLACEHOLDER_SIDE, minHeight: MIN_PLACEHOLDER_SIDE },
  error: { textAlign: 'center', padding: 20 },
});
