// The best picture of a photo or a video that the device has: a thumbnail, or else what the message carries.
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MEDIA_FILLS } from '../../config/mediaTokens';
import { isPreviewCropped } from '../../domain/media/mediaItems';
import { InlinePreview } from './InlinePreview';
import type { LoadedAttachmentProps } from './mediaProps';
import { StoredImage } from './StoredImage';

export function PicturePreview({ library, item, onError }: LoadedAttachmentProps & { onError?(): void }): ReactNode {
  const isStored = useStore(library.fileStates, () => library.getAttachmentState(item)?.status === 'stored');
  const uri = useStore(library.fileStates, () => library.getPreviewUri(item));
  const inlineUri = useMemo(() => library.getInlinePreviewUri(item), [library, item]);
  useEffect(() => {
    if (isStored) void library.loadPreview(item);
  }, [library, item, isStored]);

  return (
    <>
      {/* It stays while an opaque image decodes, but it would show through a transparent one. */}
      {(uri === undefined || item.attachment.mime === 'image/jpeg') && (
        <View style={styles.placeholder}>
          {inlineUri !== undefined && <InlinePreview uri={inlineUri} isBlurred={item.kind === 'image'} />}
        </View>
      )}
      {uri !== undefined && (
        <StoredImage uri={uri} fit="cover" isTopAligned={isPreviewCropped(item.attachment)} onError={onError} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: MEDIA_FILLS.placeholder },
});
