// The current version of the message that a reply refers to.
import { useEffect, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { ServerMessage } from '../domain/message/message';

/** `undefined` while loading; `null` if the message is hidden, cleared or out of this user's reach. */
export function useQuotedMessage(conversationId: string, messageId: string): ServerMessage | null | undefined {
  const { repository } = useAccountClient().messaging;
  const [result, setResult] = useState<{ messageId: string; message: ServerMessage | null }>();
  useEffect(
    () => repository.subscribeToMessage(conversationId, messageId, (message) => setResult({ messageId, message })),
    [repository, conversationId, messageId],
  );
  return result?.messageId === messageId ? result.message : repository.getCachedMessage(conversationId, messageId);
}
