// Maps key presses to the desktop app's commands.
import type { TabName } from '../types/routes';

export type AppCommand = TabName | 'search' | 'help' | 'previousChat' | 'nextChat';
type KeyPress = Pick<KeyboardEvent, 'key' | 'code' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey' | 'isComposing'>;

const ALT_COMMANDS: Record<string, AppCommand> = { ArrowUp: 'previousChat', ArrowDown: 'nextChat' };
/** With Control or Command, by `event.key` and then, for a key that is not a Latin letter, by `event.code`. */
const MODIFIER_COMMANDS: Record<string, AppCommand> = {
  k: 'search',
  KeyK: 'search',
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
  if (press.isComposing || press.shiftKey) return undefined;
  if (altKey) return ctrlKey || metaKey ? undefined : ALT_COMMANDS[key];
  if (!(isAppleUserAgent(userAgent) ? metaKey : ctrlKey)) return undefined;
  return MODIFIER_COMMANDS[key.toLowerCase()] ?? (/^[a-z]$/i.test(key) ? undefined : MODIFIER_COMMANDS[code]);
}
