// Zooms its child with pinch, double-tap and pan gestures, on phones.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { MIN_ZOOMED_SCALE } from '../../config/mediaTokens';
import type { ZoomFrameProps } from './mediaProps';

export function ZoomFrame({ maxScale, isCurrent, onZoomChange, children }: ZoomFrameProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const wasZoomed = useSharedValue(false);
  useEffect(() => {
    if (!isCurrent) zoomRef.current?.reset(false);
  }, [isCurrent]);

  function reportZoom(value: boolean): void {
    setIsZoomed(value);
    onZoomChange(value);
  }

  function handleUpdate({ scale }: { scale: number }): void {
    'worklet';
    if (wasZoomed.get() === scale > MIN_ZOOMED_SCALE) return;
    wasZoomed.set(scale > MIN_ZOOMED_SCALE);
    scheduleOnRN(reportZoom, scale > MIN_ZOOMED_SCALE);
  }

  // While it is not zoomed, a drag belongs to the viewer's swipe.
  return (
    <ResumableZoom ref={zoomRef} extendGestures maxScale={maxScale} panEnabled={isZoomed} onUpdate={handleUpdate}>
      {children}
    </ResumableZoom>
  );
}
