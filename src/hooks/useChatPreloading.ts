// Prepares a conversation while the pointer is on its row.
import { use, useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';
import { useAccountClient } from '../context/AccountContext';
import { PrerenderContext } from '../context/ScreenCacheContext';

/** A pointer that only crosses the row mounts nothing. */
const PRERENDER_DELAY_MS = 100;

export function useChatPreloading(
  conversationId: string,
): Pick<PressableProps, 'onHoverIn' | 'onHoverOut' | 'onPressIn'> {
  const { chatList, getHistory } = useAccountClient().messaging;
  const prerenderConversation = use(PrerenderContext);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), [conversationId]);

  function preloadMessages(): void {
    if (chatList.getState().isLoaded) void getHistory(conversationId).loadWindow();
  }

  return {
    onHoverIn() {
      preloadMessages();
      timerRef.current = setTimeout(() => prerenderConversation(conversationId), PRERENDER_DELAY_MS);
    },
    onHoverOut: () => clearTimeout(timerRef.current),
    onPressIn: preloadMessages,
  };
}
