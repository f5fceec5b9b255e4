// The editing surface of any note: mode tabs, title, body or preview, and toolbar.
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { createTickEdit, parseLines, type NoteLine } from '../../domain/favorite/noteLines';
import { formatAttachmentLink } from '../../domain/favorite/noteReferences';
import type { NoteSource } from '../../domain/favorite/noteSource';
import { appendLine } from '../../domain/favorite/noteTodos';
import type { Attachment } from '../../domain/message/message';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { Pane } from '../common/Pane';
import { HAS_HARDWARE_KEYBOARD, recoverFocus } from '../common/screenFocus';
import { useIsShortForText } from '../common/useTextScale';
import type { EditorStatus } from './editorProtocol';
import { FileDropArea } from './FileDropArea';
import { NoteBody, type NoteBodyHandle } from './NoteBody';
import { NoteModeBar, type NoteMode } from './NoteModeBar';
import { NotePreview, type NotePreviewProps } from './NotePreview';
import type { NoteCommand } from './noteShortcuts';
import { NoteTitleField } from './NoteTitleField';
import { NoteToolbar } from './NoteToolbar';
import { TodoProgressBar } from './TodoProgressBar';
import { useFileImport } from './useFileImport';
import { useNoteShortcuts } from './useNoteShortcuts';
import { useNoteSource } from './useNoteSource';

const INITIAL_STATUS: EditorStatus = { canUndo: false, canRedo: false, formats: [] };

interface NoteEditorProps extends Pick<NotePreviewProps, 'getTickAuthorName'> {
  source: NoteSource;
  autoFocus?: boolean;
  /** For the Save shortcut, and after a tick in Preview. */
  onSave?(): void;
  /** Without it, the toolbar has no Delete button. */
  onDelete?(): void;
}

function SourcePreview({ source, ...props }: Omit<NotePreviewProps, 'note'> & { source: NoteSource }): ReactNode {
  return <NotePreview {...props} note={useNoteSource(source, (state) => state)} />;
}

export function NoteEditor({ source, autoFocus, getTickAuthorName, onSave, onDelete }: NoteEditorProps): ReactNode {
  const editorRef = useRef<View>(null);
  const bodyRef = useRef<NoteBodyHandle>(null);
  const previewTabRef = useRef<View>(null);
  const isReadOnly = useNoteSource(source, (state) => state.isReadOnly ?? false);
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState(INITIAL_STATUS);
  /** A phone's WebView starts asynchronously, and Preview is its placeholder. */
  const [isPageReady, setIsPageReady] = useState(Platform.OS === 'web');
  /** A new object for every choice, so that choosing Edit always focuses the body. */
  const [modeChoice, setModeChoice] = useState<{ mode: NoteMode }>();
  const mode = modeChoice?.mode ?? 'edit';
  const showsProgress = !useIsShortForText() || mode === 'preview';
  const showsPreview = mode === 'preview' || !(isPageReady || autoFocus);

  useLayoutEffect(() => {
    if (modeChoice)
      bodyRef.current?.postMessage({ type: 'command', command: modeChoice.mode === 'edit' ? 'focus' : 'blur' });
    if (modeChoice?.mode !== 'preview') return;
    Keyboard.dismiss();
    recoverFocus(previewTabRef.current);
  }, [modeChoice]);
  // `Keyboard.dismiss` does not reach a WebView, whose keyboard would stay above a call or the next screen.
  useLayoutEffect(() => {
    if (!isVisible && Platform.OS !== 'web') bodyRef.current?.postMessage({ type: 'command', command: 'blur' });
  }, [isVisible]);

  function runCommand(command: NoteCommand): void {
    if (command === 'save') onSave?.();
    else if (command === 'togglePreview') setModeChoice({ mode: mode === 'edit' ? 'preview' : 'edit' });
    else if (mode === 'edit' || command === 'undo' || command === 'redo')
      bodyRef.current?.postMessage({ type: 'command', command });
  }

  function toggleTodos(matchesLine: (line: NoteLine) => boolean): void {
    const todos = parseLines(source.getState().bodyMarkdown).filter(
      (line) => line.kind === 'todo' && matchesLine(line),
    );
    bodyRef.current?.editBody(todos.map(createTickEdit));
    onSave?.();
  }

  function uncheckAllTodos(): void {
    toggleTodos(({ isChecked }) => isChecked);
    // The button is about to be removed, and may have the focus.
    if (!HAS_HARDWARE_KEYBOARD) return;
    if (mode === 'edit') runCommand('focus');
    else previewTabRef.current?.focus();
  }

  function insertAttachment(attachment: Attachment): void {
    const text = formatAttachmentLink(attachment);
    source.addAttachment(attachment);
    if (bodyRef.current && isPageReady) return bodyRef.current.postMessage({ type: 'insertAttachment', text });
    // The user has left the note while the file was being copied.
    const { bodyMarkdown: body } = source.getState();
    source.editBody([{ from: body.length, to: body.length, insert: appendLine(body, text).slice(body.length) }]);
  }

  const { addFiles, pickFiles } = useFileImport(insertAttachment);
  useNoteShortcuts(editorRef, runCommand);

  return (
    <View ref={editorRef} style={styles.fill}>
      <NoteModeBar
        status={status}
        selectedMode={mode}
        previewTabRef={previewTabRef}
        onSelectMode={(nextMode) => setModeChoice({ mode: nextMode })}
        onCommand={runCommand}
      />
      <FileDropArea onFiles={isReadOnly ? undefined : addFiles}>
        <NoteTitleField source={source} onSubmit={() => setModeChoice({ mode: 'edit' })} />
        <View style={styles.fill}>
          {/* The page stays mounted, so that it keeps its selection, scroll position and undo history. */}
          <Pane isVisible={!showsPreview}>
            <NoteBody
              ref={bodyRef}
              source={source}
              autoFocus={autoFocus && mode === 'edit' && isVisible}
              getTickAuthorName={getTickAuthorName}
              onReady={() => setIsPageReady(true)}
              onStatusChange={setStatus}
              onFiles={addFiles}
            />
          </Pane>
          {showsPreview && (
            <SourcePreview
              source={source}
              getTickAuthorName={getTickAuthorName}
              onToggleTodo={isReadOnly ? undefined : (lineIndex) => toggleTodos(({ index }) => index === lineIndex)}
            />
          )}
        </View>
      </FileDropArea>
      {!isReadOnly && showsProgress && <TodoProgressBar source={source} onUncheckAll={uncheckAllTodos} />}
      {(!isReadOnly || onDelete) && (
        <NoteToolbar
          canFormat={mode === 'edit' && !isReadOnly}
          activeFormats={status.formats}
          onFormat={runCommand}
          onAttach={pickFiles}
          onDelete={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
