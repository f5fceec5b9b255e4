// The Note Editor's keyboard shortcuts on desktop, wherever in its screen the focus is.
import { type RefObject } from 'react';
import { type View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useWindowEvent } from '../../hooks/useWindowEvent';
import { findNoteCommand, type NoteCommand } from './noteShortcuts';

export function useNoteShortcuts(editorRef: RefObject<View | null>, runCommand: (command: NoteCommand) => void): void {
  const isVisible = useIsScreenVisible();
  useWindowEvent('keydown', (event) => {
    const command = findNoteCommand(event);
    if (!command || !isVisible) return;
    const focusOwner = (event.target as Element).closest('input, textarea, [aria-modal]');
    if (focusOwner && !(editorRef.current as unknown as Element).contains(focusOwner)) return;
    // The title has the browser's own undo history.
    if (focusOwner && (command === 'undo' || command === 'redo')) return;
    event.preventDefault();
    event.stopPropagation();
    runCommand(command);
  });
}
