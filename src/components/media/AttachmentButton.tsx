// The composer's Attach button.
import type { ComponentType } from 'react';

export const AttachmentButton: ComponentType<{ conversationId: string }> = () => null;
