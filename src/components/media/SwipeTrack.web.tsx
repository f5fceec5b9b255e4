// The viewer's row of pages, which follows a finger or the mouse, on desktop.
import { useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import { SWIPE } from '../../config/mediaTokens';
import type { SwipeTrackProps } from './mediaProps';

const FILL: CSSProperties = { position: 'absolute', inset: 0 };

export function SwipeTrack({ pageOffset, isEnabled, bottomInset, onRelease, children }: SwipeTrackProps): ReactNode {
  const originRef = useRef<{ x: number; y: number }>(undefined);
  const [dragTransform, setDragTransform] = useState<string>();
  const transition = matchMedia('(prefers-reduced-motion)').matches ? 'none' : `transform ${SWIPE.settleMs}ms ease-out`;

  function endDrag(): void {
    originRef.current = undefined;
    setDragTransform(undefined);
  }

  function handlePointerDown({ isPrimary, button, clientX, clientY, currentTarget }: PointerEvent): void {
    // A second finger starts a pinch.
    if (!isPrimary || !isEnabled || button !== 0) return endDrag();
    if (clientY < currentTarget.getBoundingClientRect().bottom - bottomInset)
      originRef.current = { x: clientX, y: clientY };
  }

  function handlePointerMove({ clientX, clientY, currentTarget, pointerId, buttons }: PointerEvent): void {
    if (!originRef.current) return;
    if (buttons === 0) return endDrag();
    const [x, y] = [clientX - originRef.current.x, clientY - originRef.current.y];
    if (!dragTransform && Math.hypot(x, y) < SWIPE.activationDistance) return;
    currentTarget.setPointerCapture(pointerId);
    setDragTransform(Math.abs(x) > Math.abs(y) ? `translate(${x}px, 0)` : `translate(0, ${y}px)`);
  }

  function handlePointerUp({ clientX, clientY }: PointerEvent): void {
    if (originRef.current) onRelease(clientX - originRef.current.x, clientY - originRef.current.y);
    endDrag();
  }

  return (
    <div
      style={{ ...FILL, overflow: 'clip', touchAction: 'none', userSelect: 'none' }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={endDrag}
    >
      <div
        style={{
          ...FILL,
          transform: dragTransform ?? 'translate(0, 0)',
          transition: dragTransform ? 'none' : transition,
        }}
      >
        <div style={{ ...FILL, transform: `translateX(${-pageOffset}px)`, transition }}>{children}</div>
      </div>
    </div>
  );
}
