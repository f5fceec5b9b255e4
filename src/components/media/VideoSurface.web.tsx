// A local video with the browser's controls, on desktop.
import { useEffect, useRef, type ReactNode } from 'react';
import { useViewerKeys } from '../../hooks/useViewerKeys';
import type { VideoSurfaceProps } from './mediaProps';

export function VideoSurface({ uri, label, isVisible, onError }: VideoSurfaceProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (!isVisible) videoRef.current?.pause();
  }, [isVisible]);
  useViewerKeys({
    ' ': () => {
      const video = videoRef.current!;
      // `play` rejects if `pause` interrupts it. `onError` reports the other failures.
      if (video.paused) video.play().catch(() => undefined);
      else video.pause();
    },
  });
  return (
    <video
      ref={videoRef}
      src={uri}
      aria-label={label}
      autoPlay
      controls
      playsInline
      // The browser would name the download after the object key.
      controlsList="nodownload"
      onError={onError}
      // With an unsupported video codec, the browser plays only the sound.
      onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth === 0 && onError()}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%' }}
    />
  );
}
