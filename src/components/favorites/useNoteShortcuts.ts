// The Note Editor's keyboard shortcuts on desktop.
import { type RefObject } from 'react';
import { type View } from 'react-native';
import type { NoteFormat } from '../../domain/favorite/noteFormatting';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useWindowEvent } from '../../hooks/useWindowEvent';

export type NoteCommand = NoteFormat | 'indent' | 'outdent' | 'undo' | 'redo' | 'save' | 'togglePreview';

/** With Control or Command. Lower-case names are `event.key`; the others are `event.code`, which Shift does not alter. */
const SHORTCUTS: Record<string, NoteCommand> = {
  b: 'bold',
  e: 'togglePreview',
  s: 'save',
  y: 'redo',
  z: 'undo',
  ']': 'indent',
  '[': 'outdent',
  'Shift+z': 'redo',
  'Shift+Digit1': 'heading',
  'Shift+Digit7': 'numberedList',
  'Shift+Digit8': 'bulletList',
  'Shift+Digit9': 'todo',
  'Shift+Enter': 'rule',
};

function findCommand({
  key,
  code,
  ctrlKey,
  metaKey,
  altKey,
  shiftKey,
  isComposing,
}: KeyboardEvent): NoteCommand | undefined {
  // On Apple systems, Control with a letter moves the caret.
  const hasModifier = /Mac|iPhone|iPad/.test(navigator.userAgent) ? metaKey : ctrlKey;
  if (!hasModifier || altKey || isComposing) return undefined;
  const prefix = shiftKey ? 'Shift+' : '';
  // A layout without Latin letters, such as Thai, uses the key's position.
  const keyName = /^[ -~]+$/.test(key) ? key : code.replace('Key', '');
  return SHORTCUTS[prefix + keyName.toLowerCase()] ?? SHORTCUTS[prefix + code];
}

export function useNoteShortcuts(editorRef: RefObject<View | null>, runCommand: (command: NoteCommand) => void): void {
  const isVisible = useIsScreenVisible();
  useWindowEvent('keydown', (event) => {
    const command = findCommand(event);
    if (!command || !isVisible) return;
    const focusOwner = (event.target as Element).closest('input, textarea, [aria-modal]');
    if (focusOwner && !(editorRef.current as unknown as Element).contains(focusOwner)) return;
    event.preventDefault();
    event.stopPropagation();
    runCommand(command);
  });
}
