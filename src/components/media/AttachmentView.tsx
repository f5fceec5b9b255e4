// Chooses the view for an attachment's kind.
import type { ReactNode } from 'react';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { VoiceAttachment } from '../voice/VoiceAttachment';
import { FileAttachment } from './FileAttachment';
import { ImageAttachment } from './ImageAttachment';
import type { AttachmentViewProps } from './mediaProps';

// The composer loads the recorder through this module. With a second `import()` target, expo-audio would load at start-up.
export { RecordingBar } from '../voice/RecordingBar';

const KIND_VIEWS = { image: ImageAttachment, file: FileAttachment, voice: VoiceAttachment };

export function AttachmentView(props: AttachmentViewProps): ReactNode {
  const library = useMediaLibrary();
  const KindView = KIND_VIEWS[props.item.kind];
  return library && <KindView {...props} library={library} />;
}
