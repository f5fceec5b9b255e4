// The content of a call message's bubble.
import type { ComponentType } from 'react';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';

export const CallRecordContent: ComponentType<BubbleContentProps> = () => null;
