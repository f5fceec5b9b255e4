// Opens a conversation from its row. A row in view reads the chat's stored messages, so that they render with the header.
import { useCallback, useEffect } from 'react';
import type { PressableProps } from 'react-native';
import { useAccountClient } from '../context/AccountContext';
import { useAppNavigation } from './useAppNavigation';

/** A row that scrolls past within this time reads nothing. */
const PRELOAD_DELAY_MS = 250;

export function useChatOpener(conversationId: string): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const { messaging, runInBackground } = useAccountClient();
  const { openDetail } = useAppNavigation();
  const preloadChat = useCallback(
    () => runInBackground('Preloading a chat', messaging.repository.preloadChat(conversationId)),
    [messaging, runInBackground, conversationId],
  );
  useEffect(() => {
    const timer = setTimeout(preloadChat, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [preloadChat]);
  return {
    // Other chats may have displaced the messages from memory.
    onPressIn: preloadChat,
    // Does not wait for the read: keys typed meanwhile would go to the previous chat.
    onPress: () => openDetail('Conversation', { conversationId }),
  };
}
