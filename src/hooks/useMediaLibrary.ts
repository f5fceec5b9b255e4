// The account's MediaLibrary, which loads at its first use.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import type { MediaLibrary } from '../services/media/mediaLibrary';
import { reportError } from '../services/platform/errorReporter';
import { useIsOnline } from './useIsOnline';

export function useMediaLibrary(): MediaLibrary | undefined {
  const { media } = useAccountClient();
  const isOnline = useIsOnline();
  // Depends on `isOnline` to repeat a load that failed before the service worker had cached the code.
  useEffect(
    () => void media.loadLibrary().catch((error: unknown) => reportError('loadLibrary', error)),
    [media, isOnline],
  );
  return useStore(media.store, (state) => state.library);
}
