// Reads a conversation's stored messages while the pointer is on its row.
import type { PressableProps } from 'react-native';
import { useAccountClient } from '../context/AccountContext';

export function useChatPreloading(conversationId: string): Pick<PressableProps, 'onHoverIn' | 'onPressIn'> {
  const { chatList, getHistory } = useAccountClient().messaging;

  function preloadMessages(): void {
    if (chatList.getState().isLoaded) void getHistory(conversationId).loadWindow();
  }

  return { onHoverIn: preloadMessages, onPressIn: preloadMessages };
}
