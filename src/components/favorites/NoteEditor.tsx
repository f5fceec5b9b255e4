// The editing surface of a note: mode tabs, title, source or preview, and toolbar.
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { changeIndentation, toggleFormat } from '../../domain/favorite/noteFormatting';
import type { NoteDraft } from '../../services/favorites/noteDraft';
import { createCaret, findChangeEnd } from '../../utils/textEditing';
import { Pane } from '../common/Pane';
import { NoteBodyField, type NoteBodyHandle } from './NoteBodyField';
import { NoteModeBar, type NoteMode } from './NoteModeBar';
import { NotePreview } from './NotePreview';
import { NoteTitleField } from './NoteTitleField';
import { NoteToolbar } from './NoteToolbar';
import { useNoteShortcuts, type NoteCommand } from './useNoteShortcuts';

interface NoteEditorProps {
  draft: NoteDraft;
  autoFocus: boolean;
  onDelete(): void;
}

export function NoteEditor({ draft, autoFocus, onDelete }: NoteEditorProps): ReactNode {
  const editorRef = useRef<View>(null);
  const bodyRef = useRef<NoteBodyHandle>(null);
  /** A new object for every choice, so that choosing Edit always focuses the body. */
  const [modeChoice, setModeChoice] = useState<{ mode: NoteMode; body: string }>();
  const mode = modeChoice?.mode ?? 'edit';
  const selectMode = (nextMode: NoteMode): void =>
    setModeChoice({ mode: nextMode, body: draft.getState().content.bodyMarkdown });

  useLayoutEffect(() => {
    if (modeChoice?.mode === 'edit') bodyRef.current?.focusBody();
    else if (modeChoice) Keyboard.dismiss();
  }, [modeChoice]);

  function runCommand(command: NoteCommand): void {
    const bodyField = mode === 'edit' ? bodyRef.current : null;
    switch (command) {
      case 'save':
        return draft.flushAutosave();
      case 'togglePreview':
        return selectMode(mode === 'edit' ? 'preview' : 'edit');
      case 'indent':
      case 'outdent':
        return bodyField?.transformBody((source) => changeIndentation(source, command));
      case 'undo':
      case 'redo': {
        const previousBody = draft.getState().content.bodyMarkdown;
        draft[`${command}Change`]();
        const body = draft.getState().content.bodyMarkdown;
        if (body !== previousBody) bodyField?.focusBody(createCaret(findChangeEnd(previousBody, body)));
        return;
      }
      default:
        return bodyField?.transformBody((source) => toggleFormat(source, command));
    }
  }
  useNoteShortcuts(editorRef, runCommand);

  return (
    <View ref={editorRef} style={styles.fill}>
      <NoteModeBar draft={draft} selectedMode={mode} onSelectMode={selectMode} onCommand={runCommand} />
      <NoteTitleField draft={draft} onSubmit={() => selectMode('edit')} />
      <View style={styles.fill}>
        {/* The field stays mounted, so that it keeps its selection and scroll position. */}
        <Pane isVisible={mode === 'edit'}>
          <NoteBodyField
            ref={bodyRef}
            draft={draft}
            autoFocus={autoFocus}
            hiddenText={mode === 'edit' ? undefined : modeChoice?.body}
          />
        </Pane>
        {mode === 'preview' && <NotePreview draft={draft} />}
      </View>
      <NoteToolbar canFormat={mode === 'edit'} onFormat={runCommand} onDelete={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
