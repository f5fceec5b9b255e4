// A small image on a card. An icon holds its place until the file is on the device.
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { toMediaItem } from '../../domain/media/mediaItems';
import type { Attachment } from '../../domain/message/message';
import { useAttachmentState } from '../../hooks/useAttachmentState';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import type { LoadedAttachmentProps } from '../media/mediaProps';
import { ThemedIcon } from '../common/ThemedIcon';
import { StoredImage } from '../media/StoredImage';

function ThumbnailImage({ library, item }: LoadedAttachmentProps): ReactNode {
  const isStored = useAttachmentState(library, item)?.status === 'stored';
  const uri = useStore(library.fileStates, () => library.getPreviewUri(item));
  useEffect(() => void (isStored && library.loadPreview(item)), [library, item, isStored]);
  return uri !== undefined && <StoredImage uri={uri} fit="cover" />;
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
