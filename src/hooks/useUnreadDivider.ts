// The message under the unread divider. It is fixed while the conversation is open.
import { useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import { getUnreadMessages } from '../services/messaging/conversationSummary';

export function useUnreadDivider(conversationId: string, isEnabled: boolean): string | undefined {
  const { tables, getHistory } = useAccountClient().messaging;
  const findFirstUnreadId = (): string | undefined =>
    getUnreadMessages(tables, conversationId, getHistory(conversationId).getState().messages)[0]?.id;
  const [dividerId] = useState(isEnabled ? findFirstUnreadId : undefined);
  return dividerId;
}
