// The attachments of a conversation that this device knows, oldest first; without `conversationId`, those of Favorites.
import { debounce } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { MediaItem } from '../types/media';
import { useMediaLibrary } from './useMediaLibrary';

const REFRESH_DELAY_MS = 100;

export function useMediaItems(conversationId: string | undefined): MediaItem[] | undefined {
  const { messaging, runInBackground } = useAccountClient();
  const library = useMediaLibrary();
  const [items, setItems] = useState<MediaItem[]>();
  useEffect(() => {
    if (!library) return;
    const loadItems = (): void =>
      runInBackground('Listing media', library.listMediaItems(conversationId).then(setItems));
    const scheduleLoad = debounce(loadItems, REFRESH_DELAY_MS);
    const unsubscribe = messaging.repository.subscribeToMessages(
      (changedId) => changedId === conversationId && scheduleLoad(),
    );
    loadItems();
    return () => {
      unsubscribe();
      scheduleLoad.cancel();
    };
  }, [library, messaging, runInBackground, conversationId]);
  return items;
}
