// A local video with the system's controls, on phones.
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from './mediaProps';

export function VideoSurface({ uri, label, isVisible, onError }: VideoSurfaceProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => {
    if (!isVisible) player.pause();
  }, [player, isVisible]);
  // Android's default surface does not follow the swipe's transform.
  return <VideoView player={player} aria-label={label} surfaceType="textureView" style={StyleSheet.absoluteFill} />;
}
