// Moves the browser's focus into an opened screen and back to its opener. The hooks do nothing on phones.
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { createRowLocator, observeFocusedList } from './listKeyboard';

/** Without one, a focused field opens an on-screen keyboard, which has no Shift+Enter. */
export const HAS_HARDWARE_KEYBOARD = Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;
/** For the outermost view of a screen, whose first child is its focusable header. */
export const SCREEN_PROPS = { dataSet: { screen: true } };
/** For the field that takes the focus instead of its screen's header, or of its modal layer's first control. */
export const MAIN_FIELD_PROPS = { dataSet: { mainField: true } };
/** In a browser, pressing a button would take the focus from the text field and close an on-screen keyboard. */
export const KEEP_FOCUS_PROPS = Platform.select<object>({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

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

type ElementLocator = () => Element | undefined;

/** The targets of each mounted `useFocusRestoration`, in the order of mounting. */
const mountedTargets = new Set<ElementLocator[]>();

/** For a keyboard user, the opener's row follows it, and then the targets of the menu or dialog that contains it. */
function listReturnTargets(): ElementLocator[] {
  const opener = Platform.OS === 'web' && document.activeElement;
  if (!opener) return [];
  if (!opener.matches(':focus-visible')) return [() => opener];
  const outerTargets = opener.closest('[aria-modal]') && [...mountedTargets].at(-1);
  return [() => opener, createRowLocator(opener), ...(outerTargets ?? [])];
}

function restoreFocus(targets: ElementLocator[]): void {
  for (const findTarget of targets) recoverFocus(findTarget() ?? null);
  // Deferred, because a screen that closes in the same commit may still have its opener.
  queueMicrotask(() => isFocusLost() && focusTopScreen());
}

/** On unmount, gives a lost focus to the element that was active at the mount or, failing that, to the top screen. */
export function useFocusRestoration(): void {
  // Read during render, because a child takes the focus before this component's effects run.
  const [targets] = useState(listReturnTargets);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    mountedTargets.add(targets);
    return () => {
      mountedTargets.delete(targets);
      restoreFocus(targets);
      // The chosen action may remove the row asynchronously.
      observeFocusedList(() => restoreFocus(targets));
    };
  }, [targets]);
}
