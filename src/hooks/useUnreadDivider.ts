// The message under the unread divider. It is fixed while the conversation is open.
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import { useEvictionCheck, useIsScreenClosed } from '../context/ScreenCacheContext';
import { getUnreadMessages } from '../services/messaging/conversationSummary';

export function useUnreadDivider(
  conversationId: string,
  lastMessageId: string | undefined,
  isEnabled: boolean,
): string | undefined {
  const { tables, getHistory } = useAccountClient().messaging;
  const findFirstUnreadId = (): string | undefined =>
    getUnreadMessages(tables, conversationId, getHistory(conversationId).getState().messages)[0]?.id;
  const [dividerId, setDividerId] = useState(isEnabled ? findFirstUnreadId : undefined);

  const isClosed = useIsScreenClosed();
  const nextDividerId = useStore(tables.memberships, () => (isClosed ? findFirstUnreadId() : undefined));
  if (isClosed && dividerId && !nextDividerId) setDividerId(undefined);
  // A list is positioned at its divider only until it is opened or gains a message.
  const [prerenderedLastId, setPrerenderedLastId] = useState(isClosed ? lastMessageId : undefined);
  if (!isClosed && prerenderedLastId) setPrerenderedLastId(undefined);
  const isAtDivider = nextDividerId === dividerId && prerenderedLastId === lastMessageId;
  useEvictionCheck(() => nextDividerId !== undefined && !isAtDivider);
  return dividerId;
}
