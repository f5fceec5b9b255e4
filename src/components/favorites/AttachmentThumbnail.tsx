// A small picture of a photo or a video on a card.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { toMediaItem } from '../../domain/media/mediaItems';
import type { Attachment } from '../../domain/message/message';
import { useAttachmentState } from '../../hooks/useAttachmentState';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import type { LoadedAttachmentProps } from '../media/mediaProps';
import { ThemedIcon } from '../common/ThemedIcon';
import { PicturePreview } from '../media/PicturePreview';

function ThumbnailImage({ library, item }: LoadedAttachmentProps): ReactNode {
  useAttachmentState(library, item);
  return <PicturePreview library={library} item={item} />;
}

export function AttachmentThumbnail({ attachment }: { attachment: Attachment }): ReactNode {
  const library = useMediaLibrary();
  const item = useMemo(() => toMediaItem(attachment), [attachment]);
  return (
    <View style={[styles.frame, { backgroundColor: usePalette().inputFill }]}>
      <ThemedIcon name="image-outline" size={24} />
      {library && <ThumbnailImage library={library} item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.small,
    overflow: 'hidden',
  },
});
