// Moves the browser's focus into an opened screen and back to its opener. Both hooks do nothing on phones.
import { useEffect, useRef, useState, type RefObject } from 'react';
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

/** At unmount, focuses the element that was active at the first render, unless another element has the focus. */
export function useFocusRestoration(): void {
  // Read during render, because a child's `autoFocus` runs before any effect.
  const [opener] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null));
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
