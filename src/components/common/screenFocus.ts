// Moves the browser's focus into an opened screen and back to its opener. The hooks do nothing on phones.
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** For the outermost view of a screen, whose first child is its focusable header. */
export const SCREEN_PROPS = { dataSet: { screen: true } };
/** For the field that takes the focus instead of its screen's header. */
export const MAIN_FIELD_PROPS = { dataSet: { mainField: true } };

export function findVisibleElements<Match extends HTMLElement>(selector: string): Match[] {
  return [...document.querySelectorAll<Match>(`${selector}:not([aria-hidden=true] *)`)];
}

function focusMainField(fallback: HTMLElement): void {
  (fallback.parentElement!.querySelector<HTMLElement>('[data-main-field]') ?? fallback).focus({ preventScroll: true });
}

/** Returns a ref for a view with `tabIndex={-1}`, which takes the focus unless an element under its parent has it. */
export function useInitialFocus(isVisible: boolean): RefObject<View | null> {
  const targetRef = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isVisible) return;
    const target = targetRef.current as unknown as HTMLElement;
    if (!target.parentElement!.contains(document.activeElement)) focusMainField(target);
  }, [isVisible]);
  return targetRef;
}

export function isFocusLost(): boolean {
  if (Platform.OS !== 'web') return false;
  const { activeElement, body } = document;
  return activeElement === body || Boolean(activeElement?.closest('[aria-hidden=true], :disabled'));
}

export function focusTopScreen(): void {
  if (Platform.OS !== 'web') return;
  const header = findVisibleElements('[data-screen] > :first-child').at(-1);
  if (header) focusMainField(header);
}

/** Focuses `target` if the focused element has been removed, hidden or disabled. */
export function recoverFocus(target: View | Element | null): void {
  if (isFocusLost()) (target as HTMLElement | null)?.focus({ preventScroll: true });
}

/** On unmount, gives a lost focus to the element that was active at the mount or, failing that, to the top screen. */
export function useFocusRestoration(): void {
  // Read during render, because a child takes the focus before this component's effects run.
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(
    () => () => {
      recoverFocus(opener);
      // Deferred, because a screen that closes in the same commit may still have its opener.
      queueMicrotask(() => isFocusLost() && focusTopScreen());
    },
    [opener],
  );
}
