// Reserves an attachment's size, so that nothing moves while its code and its file load.
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { getPreviewRegion, getVisualSize, isVisualMedia } from '../../domain/media/mediaItems';
import { createLazyComponent } from '../common/createLazyComponent';
import type { AttachmentViewProps } from './mediaProps';

export const PICTURE_WIDTH = 280;
const VOICE_WIDTH = 240;
const MAX_HEIGHT = 320;
const MIN_SIDE = 130;

const AttachmentView = createLazyComponent(async () => (await import('./AttachmentView')).AttachmentView);

function getFrameSize({ item, layout }: AttachmentViewProps): ViewStyle {
  const cardWidth = item.kind === 'voice' ? VOICE_WIDTH : PICTURE_WIDTH;
  if (!isVisualMedia(item)) return { width: layout === 'tile' ? '100%' : cardWidth, minHeight: 56 };
  if (layout === 'tile') return { flexGrow: 1 };
  const { width, height } = getPreviewRegion(getVisualSize(item.attachment));
  const scale = Math.min(1, PICTURE_WIDTH / width, MAX_HEIGHT / height);
  return {
    width: layout ? PICTURE_WIDTH : Math.max(MIN_SIDE, width * scale),
    minHeight: Math.max(MIN_SIDE, height * scale),
  };
}

export function AttachmentFrame(props: AttachmentViewProps): ReactNode {
  return (
    <View style={[{ maxWidth: '100%' }, getFrameSize(props)]}>
      <AttachmentView {...props} />
    </View>
  );
}
