// Reports the left and right arrow keys while the caller's screen is visible, on desktop.
import { useIsScreenVisible } from './useIsScreenVisible';
import { useWindowEvent } from './useWindowEvent';

const KEY_OFFSETS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function useArrowKeys(onMove: (offset: number) => void): void {
  const isVisible = useIsScreenVisible();
  // Alt with an arrow key is the browser's Back or Forward.
  useWindowEvent('keydown', ({ key, altKey }) => isVisible && !altKey && KEY_OFFSETS[key] && onMove(KEY_OFFSETS[key]));
}
