// The Markdown source of the open note, with list continuation.
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput, type TextInputChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { LAYOUT, TEXT_STYLES } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { NOTE_BODY_LIMIT } from '../../domain/favorite/favoriteLimits';
import { continueList } from '../../domain/favorite/noteFormatting';
import { useOverlays } from '../../hooks/useOverlays';
import type { NoteDraft } from '../../services/favorites/noteDraft';
import { clampRange, createCaret, type EditorText, type TextRange } from '../../utils/textEditing';
import { LengthCounter } from '../common/LengthCounter';
import { NoteTextInput } from './NoteTextInput';

export interface NoteBodyHandle {
  /** The default is the field's last selection, or the end of a text that never had the focus. */
  focusBody(selection?: TextRange): void;
  transformBody(transformText: (source: EditorText) => EditorText): void;
}

interface NoteBodyFieldProps {
  ref: Ref<NoteBodyHandle>;
  draft: NoteDraft;
  autoFocus: boolean;
  /** Replaces the draft's text while the field is hidden, so that toggling a to-do does not lay the source out again. */
  hiddenText: string | undefined;
}

export function NoteBodyField({ ref, draft, autoFocus, hiddenText }: NoteBodyFieldProps): ReactNode {
  const { t } = useAppTranslation();
  const { runWithErrorToast } = useOverlays();
  const body = useStore(draft, ({ content }) => hiddenText ?? content.bodyMarkdown);
  const inputRef = useRef<TextInput>(null);
  const reportedSelectionRef = useRef<TextRange>(null);
  // Set only until the input's next event: a permanently controlled selection interferes with input methods.
  const [requestedSelection, setRequestedSelection] = useState<TextRange>();

  function recordSelection(selection: TextRange): void {
    reportedSelectionRef.current = selection;
    setRequestedSelection(undefined);
  }

  function readBrowserSelection(): TextRange {
    const { selectionStart, selectionEnd } = inputRef.current as unknown as HTMLTextAreaElement;
    return { start: selectionStart, end: selectionEnd };
  }

  function getSelection(): TextRange {
    // A browser reports a selection change later than the key press that follows it.
    if (Platform.OS === 'web' && inputRef.current?.isFocused()) return readBrowserSelection();
    return clampRange(reportedSelectionRef.current ?? createCaret(body.length), body.length);
  }

  function focusBody(selection = getSelection()): void {
    inputRef.current?.focus();
    reportedSelectionRef.current = selection;
    setRequestedSelection(selection);
  }

  function changeBody(text: string, selection?: TextRange, undoGroup?: string): void {
    void runWithErrorToast(() => {
      draft.changeContent({ bodyMarkdown: text }, undoGroup);
      if (selection) focusBody(selection);
    });
  }

  function handleChange({ nativeEvent }: TextInputChangeEvent): void {
    const { text } = nativeEvent;
    const selection = Platform.OS === 'web' ? readBrowserSelection() : (nativeEvent as Partial<EditorText>).selection;
    if (selection) recordSelection(selection);
    const continuation = selection && continueList(body, { text, selection });
    if (continuation) changeBody(continuation.text, continuation.selection);
    else changeBody(text, undefined, text.length < body.length ? 'deletion' : 'insertion');
  }

  // An edit from elsewhere, which empties the undo history, would move the caret to the end.
  useEffect(
    () =>
      draft.subscribe(({ content, undoStack }) => {
        const selection = reportedSelectionRef.current;
        if (selection && undoStack.length === 0)
          setRequestedSelection(clampRange(selection, content.bodyMarkdown.length));
      }),
    [draft],
  );

  useImperativeHandle(ref, () => ({
    focusBody,
    transformBody(transformText) {
      const { text, selection } = transformText({ text: body, selection: getSelection() });
      changeBody(text, selection);
    },
  }));

  return (
    <>
      <NoteTextInput
        ref={inputRef}
        multiline
        autoFocus={autoFocus}
        aria-label={t('favorites.bodyLabel')}
        placeholder={t('favorites.bodyPlaceholder')}
        value={body}
        selection={requestedSelection}
        onChange={handleChange}
        onSelectionChange={({ nativeEvent }) => recordSelection(nativeEvent.selection)}
        style={styles.input}
      />
      <View style={styles.counter}>
        <LengthCounter text={body} limit={NOTE_BODY_LIMIT} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.body, flex: 1, lineHeight: 24, verticalAlign: 'top' },
  counter: { paddingHorizontal: LAYOUT.formGutter },
});
