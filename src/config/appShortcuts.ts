// Maps key presses to the desktop app's commands.
import type { TabName } from '../types/routes';

export type AppCommand =
  TabName | 'search' | 'searchChat' | 'call' | 'help' | 'previousChat' | 'nextChat' | 'nextUnreadChat';
type KeyPress = Pick<KeyboardEvent, 'key' | 'code' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey' | 'isComposing'>;

const ALT_COMMANDS: Record<string, AppCommand> = {
  ArrowUp: 'previousChat',
  ArrowDown: 'nextChat',
  'Shift+ArrowDown': 'nextUnreadChat',
};
/** With Control or Command, by `event.key` and then, for a key that is not a Latin letter, by `event.code`. */
const MODIFIER_COMMANDS: Record<string, AppCommand> = {
  k: 'search',
  KeyK: 'search',
  f: 'searchChat',
  KeyF: 'searchChat',
  'Shift+h': 'call',
  'Shift+KeyH': 'call',
  '/': 'help',
  Digit1: 'Chats',
  Digit2: 'Contacts',
  Digit3: 'Favorites',
  Digit4: 'Me',
};

export function isAppleUserAgent(userAgent: string): boolean {
  return /Mac|iPhone|iPad/.test(userAgent);
}

export function findAppCommand(press: KeyPress, userAgent: string): AppCommand | undefined {
  const { key, code, ctrlKey, metaKey, altKey } = press;
  if (press.isComposing) return undefined;
  const prefix = press.shiftKey ? 'Shift+' : '';
  if (altKey) return ctrlKey || metaKey ? undefined : ALT_COMMANDS[prefix + key];
  if (!(isAppleUserAgent(userAgent) ? metaKey : ctrlKey)) return undefined;
  return (
    MODIFIER_COMMANDS[prefix + key.toLowerCase()] ??
    (/^[a-z]$/i.test(key) ? undefined : MODIFIER_COMMANDS[prefix + code])
  );
}
