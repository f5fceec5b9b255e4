// The state of an attachment's local file. Mounting it starts an image's automatic download.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { MediaLibrary } from '../services/media/mediaLibrary';
import type { FileState, MediaItem } from '../types/media';
import { useIsOnline } from './useIsOnline';

/** `item` must keep its identity between renders. */
export function useAttachmentState(library: MediaLibrary, item: MediaItem): FileState | undefined {
  const isOnline = useIsOnline();
  const { isOnWifi } = useStore(library.device.networkStatus);
  useEffect(() => void library.loadAttachment(item), [library, item, isOnline, isOnWifi]);
  return useStore(library.fileStates, () => library.getAttachmentState(item));
}
