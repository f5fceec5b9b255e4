// Reserves an attachment's size, so that nothing moves while its code and its file load.
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createLazyComponent } from '../common/createLazyComponent';
import type { AttachmentViewProps } from './mediaProps';

const MAX_WIDTH = 240;
const MAX_HEIGHT = 300;
const MIN_SIDE = 130;

const AttachmentView = createLazyComponent(async () => (await import('./AttachmentView')).AttachmentView);

function getFrameSize({ item, tileSide }: AttachmentViewProps): ViewStyle {
  if (item.kind !== 'image') return { width: tileSide ? '100%' : MAX_WIDTH, minHeight: 56 };
  if (tileSide) return { width: tileSide, height: tileSide };
  const { width = MAX_WIDTH, height = MAX_WIDTH } = item.attachment;
  const scale = Math.min(1, MAX_WIDTH / width, MAX_HEIGHT / height);
  return { width: Math.max(MIN_SIDE, width * scale), minHeight: Math.max(MIN_SIDE, height * scale) };
}

export function AttachmentFrame(props: AttachmentViewProps): ReactNode {
  return (
    <View style={[{ maxWidth: '100%' }, getFrameSize(props)]}>
      <AttachmentView {...props} />
    </View>
  );
}
