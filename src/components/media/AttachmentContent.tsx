// The content of an image or file message's bubble.
import type { ReactNode } from 'react';
import type { AttachedContent } from '../../domain/message/message';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';
import { AttachmentFrame } from './AttachmentFrame';

export function AttachmentContent({ message, ...props }: BubbleContentProps<AttachedContent>): ReactNode {
  return <AttachmentFrame {...props} item={message} isSending={message.state === 'sending'} />;
}
