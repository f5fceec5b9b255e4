// Whether the other user of a direct chat is typing.
import { useEffect, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { Chat } from '../domain/conversation/conversation';

/** Keeps the listener's set-up out of the frame that opens the conversation. */
const SUBSCRIPTION_DELAY_MS = 150;

export function usePeerTyping({ id, peer, lastMessage }: Chat): boolean {
  const { messaging } = useAccountClient();
  const [typedAt, setTypedAt] = useState(0);
  const [receivedAt, setReceivedAt] = useState(0);
  const peerId = peer?.id;
  useEffect(() => {
    if (!peerId) return;
    let unsubscribe: (() => void) | undefined;
    const timer = setTimeout(
      () => (unsubscribe = messaging.subscribeToPeerTyping(id, peerId, setTypedAt)),
      SUBSCRIPTION_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
      setTypedAt(0);
    };
  }, [messaging, id, peerId]);
  // The arrival of the typed message ends the status.
  const lastReceivedAt = (lastMessage?.senderId === peerId && lastMessage?.serverAt) || 0;
  if (lastReceivedAt > receivedAt) setReceivedAt(lastReceivedAt);
  return typedAt > receivedAt;
}
