// The current version of the message that a reply refers to.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import type { ServerMessage } from '../domain/message/message';
import { isMessageVisible } from '../services/messaging/chatTables';
import { useDeviceStatus } from './useDeviceStatus';

/** `undefined` while loading; `null` if the message is hidden, cleared or out of this user's reach. */
export function useQuotedMessage(conversationId: string, messageId: string): ServerMessage | null | undefined {
  const { tables, getHistory, findMessage } = useAccountClient().messaging;
  const isOnline = useDeviceStatus('isOnline');
  const loadedMessage = useStore(getHistory(conversationId), ({ messages }) =>
    messages.findLast(({ id }) => id === messageId),
  );
  // A recall outside the loaded window changes only the synced revision.
  const lookupRevision = useStore(tables.summaries, ({ records }) =>
    loadedMessage ? null : records.get(conversationId)?.revision,
  );
  const [lookup, setLookup] = useState<{ messageId: string; message: ServerMessage | null }>();
  if (loadedMessage && lookup) setLookup(undefined);
  useEffect(() => {
    if (lookupRevision === null) return;
    let isCurrent = true;
    void findMessage(conversationId, messageId)
      .catch(() => null)
      .then((message) => isCurrent && setLookup({ messageId, message }));
    return () => void (isCurrent = false);
  }, [findMessage, conversationId, messageId, lookupRevision, isOnline]);

  useStore(tables.hiddenMessages);
  useStore(tables.prefs);
  const message = loadedMessage ?? (lookup?.messageId === messageId ? lookup.message : undefined);
  return message && !isMessageVisible(tables, message) ? null : message;
}
