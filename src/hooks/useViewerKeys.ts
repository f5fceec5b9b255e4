// Handles the viewer's keys while its screen is visible and uncovered, on desktop.
import { useOverlayStore } from '../context/AccountContext';
import { hasOpenModal } from '../stores/overlayStore';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useWindowEvent } from './useWindowEvent';

/** The keys of `handlers` are values of `KeyboardEvent.key`. */
export function useViewerKeys(handlers: Record<string, () => void>, isEnabled = true): void {
  const isVisible = useIsScreenVisible();
  const overlayStore = useOverlayStore();
  useWindowEvent('keydown', ({ key, altKey, ctrlKey, metaKey, target }) => {
    // With a modifier, these keys are the browser's Back, Forward and zoom.
    if (!isEnabled || !isVisible || altKey || ctrlKey || metaKey || hasOpenModal(overlayStore.getState())) return;
    const isHandledByTarget = (target as Element).matches(key === ' ' ? 'video, button' : 'video');
    if (!isHandledByTarget) handlers[key]?.();
  });
}
