// The shared media of Contact Info and Group Info.
import type { ComponentType } from 'react';

export const SharedMediaSection: ComponentType<{ conversationId: string }> = () => null;
