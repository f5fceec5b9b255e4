// The content of an image or file message's bubble.
import type { ComponentType } from 'react';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';

export const AttachmentContent: ComponentType<BubbleContentProps> = () => null;
