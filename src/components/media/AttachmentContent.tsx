// The content of an image or file message's bubble.
import type { ReactNode } from 'react';
import { hasAttachment } from '../../domain/media/mediaItems';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';
import { AttachmentFrame } from './AttachmentFrame';

export function AttachmentContent({ message, ...props }: BubbleContentProps): ReactNode {
  return (
    hasAttachment(message) && <AttachmentFrame {...props} item={message} isSending={message.state === 'sending'} />
  );
}
