// Chooses the view for an attachment's kind.
import type { ReactNode } from 'react';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { FileAttachment } from './FileAttachment';
import { ImageAttachment } from './ImageAttachment';
import type { AttachmentViewProps } from './mediaProps';

export function AttachmentView(props: AttachmentViewProps): ReactNode {
  const library = useMediaLibrary();
  const KindView = props.item.kind === 'image' ? ImageAttachment : FileAttachment;
  return library && <KindView {...props} library={library} />;
}
