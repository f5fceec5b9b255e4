// Opens a conversation from its row. Its stored messages are read as the press begins, so that it renders once.
import type { PressableProps } from 'react-native';
import { useAccountClient } from '../context/AccountContext';
import { useAppNavigation } from './useAppNavigation';

export function useChatOpener(conversationId: string): Pick<PressableProps, 'onHoverIn' | 'onPressIn' | 'onPress'> {
  const { messaging, runInBackground } = useAccountClient();
  const { openDetail } = useAppNavigation();
  const { repository } = messaging;
  const preloadChat = (): void => runInBackground('Preloading a chat', repository.preloadChat(conversationId));
  return {
    onHoverIn: preloadChat,
    onPressIn: preloadChat,
    // Does not wait for the read: keys typed meanwhile would go to the previous chat.
    onPress: () => openDetail('Conversation', { conversationId }),
  };
}
