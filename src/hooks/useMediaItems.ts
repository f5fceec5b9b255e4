// A conversation's locally stored media items, kept current.
import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { MediaItem } from '../types/media';
import { useMediaLibrary } from './useMediaLibrary';

const REFRESH_DELAY_MS = 100;

/** Repeats `readValue`, which must keep its identity, when the conversation's messages change. */
export function useConversationQuery<Id extends string | undefined, Value>(
  conversationId: Id,
  readValue: ((conversationId: Id) => Promise<Value>) | undefined,
): Value | undefined {
  const { messaging, runInBackground } = useAccountClient();
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    if (!readValue) return;
    const loadValue = (): void => runInBackground('Reading a conversation', readValue(conversationId).then(setValue));
    const scheduleLoad = debounce(loadValue, REFRESH_DELAY_MS);
    const unsubscribe = messaging.repository.subscribeToMessages(
      (changedId) => changedId === conversationId && scheduleLoad(),
    );
    loadValue();
    return () => {
      unsubscribe();
      scheduleLoad.cancel();
    };
  }, [readValue, messaging, runInBackground, conversationId]);
  return value;
}

/** Its attachments, oldest first; without `conversationId`, those of Favorites. */
export function useMediaItems(conversationId: string | undefined): MediaItem[] | undefined {
  return useConversationQuery(conversationId, useMediaLibrary()?.listMediaItems);
}
