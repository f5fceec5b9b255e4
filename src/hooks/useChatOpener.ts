// Opens a conversation from its row, with its stored messages already in memory, so that it renders once.
import type { PressableProps } from 'react-native';
import { useAccountClient } from '../context/AccountContext';
import { useAppNavigation } from './useAppNavigation';

/** After this, a slow store no longer delays the header. */
const PRELOAD_TIMEOUT_MS = 50;

export function useChatOpener(conversationId: string): Pick<PressableProps, 'onHoverIn' | 'onPressIn' | 'onPress'> {
  const { messaging, runInBackground } = useAccountClient();
  const { openDetail } = useAppNavigation();
  const { repository } = messaging;
  const preloadChat = (): void => runInBackground('Preloading a chat', repository.preloadChat(conversationId));
  const openChat = (): void => openDetail('Conversation', { conversationId });
  return {
    onHoverIn: preloadChat,
    onPressIn: preloadChat,
    onPress() {
      if (repository.openWindow(conversationId, { kind: 'newest' }).getState().status === 'ready') return openChat();
      const timeout = new Promise((resolve) => setTimeout(resolve, PRELOAD_TIMEOUT_MS));
      runInBackground(
        'Opening a chat',
        Promise.race([repository.preloadChat(conversationId), timeout]).finally(openChat),
      );
    },
  };
}
