// Stops a voice message when its screen loses the focus. Playback outlives its row, which a list recycles.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccountClient } from '../context/AccountContext';

export function useVoicePlaybackScope(): void {
  const { media } = useAccountClient();
  useFocusEffect(
    useCallback(() => () => media.store.getState().library?.voicePlayback.getState().controls?.stopPlayer(), [media]),
  );
}
