// Moves the browser's focus into an opened screen and back to its opener. The hooks do nothing on phones.
import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** Returns a ref for a view with `tabIndex={-1}`, which takes the focus unless an element under its parent has it. */
export function useInitialFocus(isVisible: boolean): RefObject<View | null> {
  const targetRef = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isVisible) return;
    const target = targetRef.current as unknown as HTMLElement;
    if (!target.parentElement!.contains(document.activeElement)) target.focus({ preventScroll: true });
  }, [isVisible]);
  return targetRef;
}

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || Boolean(activeElement?.closest('[aria-hidden=true]'));
}

/** Focuses `target` if the focused element has been removed or hidden. */
export function recoverFocus(target: View | Element | null): void {
  if (Platform.OS === 'web' && isFocusLost()) (target as HTMLElement | null)?.focus({ preventScroll: true });
}

/** When the screen closes, focuses the element that was active when it opened, unless another one has the focus. */
export function useFocusRestoration(isOpen: boolean): void {
  // Read during render, because a child takes the focus before this component's effects run.
  const opener = useMemo(() => (Platform.OS === 'web' && isOpen ? document.activeElement : null), [isOpen]);
  useEffect(() => () => recoverFocus(opener), [opener]);
}
