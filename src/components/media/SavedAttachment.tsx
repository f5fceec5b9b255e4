// An attachment outside a conversation, as in Favorites: downloads, opens and saves it.
import { useMemo, type ReactNode } from 'react';
import type { Attachment, AttachmentKind } from '../../domain/message/message';
import { AttachmentFrame } from './AttachmentFrame';

export function SavedAttachment({ attachment, kind }: { attachment: Attachment; kind: AttachmentKind }): ReactNode {
  return <AttachmentFrame item={useMemo(() => ({ id: attachment.id, kind, attachment }), [attachment, kind])} />;
}
