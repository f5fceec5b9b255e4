// The attachments of a conversation that this device knows, oldest first; without `conversationId`, those of Favorites.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import type { MediaItem } from '../types/media';
import { useMediaLibrary } from './useMediaLibrary';
import { useRecord } from './useRecord';

export function useMediaItems(conversationId: string | undefined): MediaItem[] | undefined {
  const { summaries, hiddenMessages } = useAccountClient().messaging.tables;
  const library = useMediaLibrary();
  const summary = useRecord(summaries, conversationId ?? '');
  const hiddenState = useStore(hiddenMessages);
  const [items, setItems] = useState<MediaItem[]>();
  useEffect(
    () => void library?.listMediaItems(conversationId).then(setItems),
    [library, conversationId, summary, hiddenState],
  );
  return items;
}
