// Props of the components that fill a message bubble.
import type { GestureResponderEvent } from 'react-native';
import type { Message } from '../../domain/message/message';

export interface BubbleContentProps<Content = unknown> {
  message: Message & Content;
  /** `inverse` on the blue incoming bubble. */
  tone: 'primary' | 'inverse';
  /** Opens the message menu. A Pressable inside the bubble must pass it on. */
  onLongPress(event: GestureResponderEvent): void;
}
