// Keeps a conversation synced while it is on screen, and joins its stored and unsent messages.
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountClient } from '../context/AccountContext';
import type { Chat } from '../domain/conversation/conversation';
import type { Message } from '../domain/message/message';
import { applyReaction } from '../domain/message/reactions';
import type { HistoryState } from '../services/messaging/messageHistory';

/** Keeps the listener's set-up out of the frame that opens the conversation. */
const PEER_MARKER_DELAY_MS = 150;

export interface ConversationMessages extends Omit<HistoryState, 'messages'> {
  /** Oldest first; unsent messages follow in queue order. */
  messages: Message[];
}

export function useConversationMessages({ id, isMember }: Pick<Chat, 'id' | 'isMember'>): ConversationMessages {
  const { messaging, userId } = useAccountClient();
  const history = useStore(
    messaging.getHistory(id),
    useShallow((state) => state),
  );
  const outboxMessages = useStore(
    messaging.tables.outbox,
    useShallow((state) => [...state.records.values()].filter((message) => message.conversationId === id)),
  );
  const pendingReactions = useStore(messaging.tables.pendingReactions, (state) => state.records);

  useLayoutEffect(() => messaging.retainConversation(id), [messaging, id]);
  useEffect(() => {
    if (!isMember) return;
    let unsubscribe: (() => void) | undefined;
    const timer = setTimeout(() => (unsubscribe = messaging.subscribeToPeerMarkers(id)), PEER_MARKER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [messaging, id, isMember]);

  const joinedMessages = useMemo(() => {
    if (outboxMessages.length === 0) return history.messages;
    const storedIds = new Set(history.messages.map((message) => message.id));
    const unsentMessages = outboxMessages.filter((message) => !storedIds.has(message.id));
    return [...history.messages, ...unsentMessages.sort((left, right) => left.clientSequence - right.clientSequence)];
  }, [history.messages, outboxMessages]);
  const messages = useMemo(() => {
    if (pendingReactions.size === 0) return joinedMessages;
    return joinedMessages.map((message) => {
      const reaction = pendingReactions.get(message.id);
      if (reaction?.conversationId !== id || message.state === 'recalled') return message;
      return { ...message, reactions: applyReaction(message.reactions, userId, reaction.emoji) };
    });
  }, [joinedMessages, pendingReactions, id, userId]);
  return { ...history, messages };
}
