// Zooms its child with pinch, double-tap and pan gestures, on phones.
import type { ReactNode } from 'react';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import type { ZoomFrameProps } from './mediaProps';

export function ZoomFrame({ maxScale, children }: ZoomFrameProps): ReactNode {
  return (
    <ResumableZoom extendGestures maxScale={maxScale}>
      {children}
    </ResumableZoom>
  );
}
