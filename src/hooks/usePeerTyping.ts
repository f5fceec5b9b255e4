// Whether the other user of a direct chat is typing.
import { useEffect, useRef, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { Chat } from '../domain/conversation/conversation';

/** Keeps the listener's set-up out of the frame that opens the conversation. */
const SUBSCRIPTION_DELAY_MS = 150;

export function usePeerTyping({ id, peer }: Chat): boolean {
  const { messaging } = useAccountClient();
  const [typedAt, setTypedAt] = useState(0);
  const receivedAtRef = useRef(0);
  const peerId = peer?.id;
  useEffect(() => {
    if (!peerId) return;
    let unsubscribe: (() => void) | undefined;
    const timer = setTimeout(
      () =>
        (unsubscribe = messaging.subscribeToPeerTyping(id, peerId, (time) =>
          setTypedAt(time > receivedAtRef.current ? time : 0),
        )),
      SUBSCRIPTION_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
      setTypedAt(0);
    };
  }, [messaging, id, peerId]);
  // The arrival of the typed message ends the status.
  useEffect(
    () =>
      messaging.repository.subscribeToMessages((conversationId, messages) => {
        const message = conversationId === id && messages.findLast(({ senderId }) => senderId === peerId);
        if (!message) return;
        receivedAtRef.current = Math.max(receivedAtRef.current, message.serverAt);
        setTypedAt((time) => (time > message.serverAt ? time : 0));
      }),
    [messaging, id, peerId],
  );
  return typedAt > 0;
}
