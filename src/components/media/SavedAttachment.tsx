// An attachment outside a conversation, as in Favorites: downloads, opens and saves it.
import type { ComponentType } from 'react';
import type { Attachment, AttachmentKind } from '../../types/message';

export const SavedAttachment: ComponentType<{ attachment: Attachment; kind: AttachmentKind }> = () => null;
