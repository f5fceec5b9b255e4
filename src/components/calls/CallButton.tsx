// Starts a call from a conversation's header (`icon`) or from Contact Info (`row`).
import type { ComponentType } from 'react';

export const CallButton: ComponentType<{ conversationId: string; variant?: 'icon' | 'row' }> = () => null;
