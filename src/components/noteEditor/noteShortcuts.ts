// Maps key presses to the Note Editor's commands.
import { isAppleUserAgent } from '../../config/appShortcuts';
import type { EditorCommand } from './editorProtocol';

export type NoteCommand = EditorCommand | 'save' | 'togglePreview';

/** With Control or Command. Lower-case names are `event.key`; the others are `event.code`, which Shift does not alter. */
const SHORTCUTS: Record<string, NoteCommand> = {
  b: 'bold',
  e: 'togglePreview',
  i: 'italic',
  s: 'save',
  y: 'redo',
  z: 'undo',
  ']': 'indent',
  '[': 'outdent',
  bracketright: 'indent',
  bracketleft: 'outdent',
  'Shift+x': 'strikethrough',
  'Shift+z': 'redo',
  'Shift+Digit1': 'heading',
  'Shift+Digit7': 'numberedList',
  'Shift+Digit8': 'bulletList',
  'Shift+Digit9': 'todo',
  'Shift+Enter': 'rule',
};

export function findNoteCommand(event: KeyboardEvent): NoteCommand | undefined {
  const { key, code, ctrlKey, metaKey, altKey, shiftKey, isComposing } = event;
  // On Apple systems, Control with a letter moves the caret.
  if (!(isAppleUserAgent(navigator.userAgent) ? metaKey : ctrlKey) || altKey || isComposing) return undefined;
  const prefix = shiftKey ? 'Shift+' : '';
  // A layout without Latin letters, such as Thai, uses the key's position.
  const keyName = /^[ -~]+$/.test(key) ? key : code.replace('Key', '');
  return SHORTCUTS[prefix + keyName.toLowerCase()] ?? SHORTCUTS[prefix + code];
}
