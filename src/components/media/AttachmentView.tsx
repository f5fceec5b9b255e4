// Chooses the view for an attachment's kind.
import type { ReactNode } from 'react';
import { isVisualMedia } from '../../domain/media/mediaItems';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { VoiceAttachment } from '../voice/VoiceAttachment';
import { FileAttachment } from './FileAttachment';
import type { AttachmentViewProps } from './mediaProps';
import { PictureAttachment } from './PictureAttachment';

// The composer loads the recorder through this module. With a second `import()` target, expo-audio would load at start-up.
export { RecordingBar } from '../voice/RecordingBar';
// The review step loads through it too, so the code of the sent bubbles is there before Send.
export { AttachmentChooser } from './AttachmentChooser';

const KIND_VIEWS = { image: PictureAttachment, file: FileAttachment, voice: VoiceAttachment };

export function AttachmentView(props: AttachmentViewProps): ReactNode {
  const library = useMediaLibrary();
  const KindView = KIND_VIEWS[isVisualMedia(props.item) ? 'image' : props.item.kind];
  return library && <KindView {...props} library={library} />;
}
