// The attachment of one message, in its bubble or in an album.
import type { ReactNode } from 'react';
import type { AttachedContent } from '../../domain/message/message';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';
import { AttachmentFrame } from './AttachmentFrame';
import type { AttachmentViewProps } from './mediaProps';

type AttachmentContentProps = BubbleContentProps<AttachedContent> & Pick<AttachmentViewProps, 'layout'>;

export function AttachmentContent({ message, ...props }: AttachmentContentProps): ReactNode {
  return <AttachmentFrame {...props} item={message} isSending={message.state === 'sending'} />;
}
