// Reports the left and right arrow keys while the caller's screen is visible and uncovered, on desktop.
import { useOverlayStore } from '../context/AccountContext';
import { hasOpenModal } from '../stores/overlayStore';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useWindowEvent } from './useWindowEvent';

const KEY_OFFSETS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function useArrowKeys(onMove: (offset: number) => void): void {
  const isVisible = useIsScreenVisible();
  const overlayStore = useOverlayStore();
  useWindowEvent('keydown', ({ key, altKey, target }) => {
    // Alt with an arrow key is the browser's Back or Forward, and a focused video seeks.
    if (!isVisible || altKey || target instanceof HTMLVideoElement || hasOpenModal(overlayStore.getState())) return;
    if (KEY_OFFSETS[key]) onMove(KEY_OFFSETS[key]);
  });
}
