// Stops a voice message when its screen is no longer visible. Playback outlives its row, which a list recycles.
import { useEffect } from 'react';
import { useAccountClient } from '../context/AccountContext';
import { useIsScreenVisible } from './useIsScreenVisible';

export function useVoicePlaybackScope(): void {
  const { media } = useAccountClient();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) return () => media.store.getState().library?.voicePlayback.getState().controls?.stopPlayer();
  }, [media, isVisible]);
}
