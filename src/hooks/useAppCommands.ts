// Runs keyboard shortcuts while the caller's screen is visible and nothing modal covers it.
import { findAppCommand, type AppCommand } from '../config/appShortcuts';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useWindowEvent } from './useWindowEvent';

/** The browser's uppermost menu, sheet, dialog, viewer or call screen. */
export function findTopModal(): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>('[aria-modal]:not([aria-hidden=true] *)')].at(-1);
}

export function useAppCommands(handlers: Partial<Record<AppCommand, () => void>>): void {
  const isVisible = useIsScreenVisible();
  useWindowEvent('keydown', (event) => {
    const command = findAppCommand(event, navigator.userAgent);
    const runCommand = command && handlers[command];
    if (!runCommand || !isVisible || findTopModal()) return;
    event.preventDefault();
    runCommand();
  });
}
