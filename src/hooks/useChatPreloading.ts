// Reads a conversation's stored messages while the pointer is on its row.
import type { PressableProps } from 'react-native';
import { useAccountClient } from '../context/AccountContext';

export function useChatPreloading(conversationId: string): Pick<PressableProps, 'onHoverIn' | 'onPressIn'> {
  const { messaging, runInBackground } = useAccountClient();
  const preloadChat = (): void =>
    runInBackground('Preloading a chat', messaging.repository.preloadChat(conversationId));
  return { onHoverIn: preloadChat, onPressIn: preloadChat };
}
