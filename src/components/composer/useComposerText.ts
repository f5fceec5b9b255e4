// The composer's text and selection. The text is the chat's draft or, during an edit, that of the edited message.
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useConversationStore } from '../../context/ConversationContext';
import type { ComposerText } from '../../domain/message/markupEditing';
import { useConversationViewState } from '../../hooks/useConversationViewState';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

type Selection = ComposerText['selection'];

export interface ComposerField extends ComposerText {
  changeText(text: string): void;
  changeSelection(selection: Selection): void;
  /** For a change that the user did not type: it also moves the field's selection. */
  applyChange(change: ComposerText): void;
}

const getEndCaret = ({ length }: string): Selection => ({ start: length, end: length });

export function useComposerText(conversationId: string, inputRef: RefObject<TextInput | null>): ComposerField {
  const { messaging } = useAccountClient();
  const store = useConversationStore();
  const edit = useStore(store, (state) => state.edit);
  const draftText = useStore(messaging.drafts, ({ records }) => records.get(conversationId)?.text ?? '');
  const text = edit?.text ?? draftText;
  const { readViewState, updateViewState } = useConversationViewState(conversationId);
  // The caret returns to where the user left it or, after a restart, to the end of the draft.
  const [lastSelection, setSelection] = useState(() => readViewState().selection ?? getEndCaret(text));
  const selection = lastSelection.end <= text.length ? lastSelection : getEndCaret(text);
  const requestedSelectionRef = useRef(text === '' ? undefined : selection);

  function selectRange({ start, end }: Selection): void {
    if (Platform.OS === 'web')
      (inputRef.current as unknown as HTMLTextAreaElement | null)?.setSelectionRange(start, end);
    else inputRef.current?.setSelection(start, end);
  }

  useLayoutEffect(() => {
    if (requestedSelectionRef.current) selectRange(requestedSelectionRef.current);
    requestedSelectionRef.current = undefined;
  });
  const editedId = edit?.message.id;
  const moveCaretToEnd = useEffectEvent(() => selectRange(getEndCaret(text)));
  useLayoutEffect(() => {
    if (editedId) moveCaretToEnd();
  }, [editedId]);

  const isVisible = useIsScreenVisible();
  useEffect(() => () => messaging.publishDraft(conversationId), [messaging, conversationId, isVisible]);

  function changeText(newText: string): void {
    // Typing replaces a selected range, and the field reports the new caret later.
    if (selection.start !== selection.end) {
      const caret = Math.max(0, newText.length - (text.length - selection.end));
      setSelection({ start: caret, end: caret });
    }
    if (edit) return store.setState({ edit: { ...edit, text: newText } });
    messaging.saveDraft(conversationId, newText);
    if (newText !== '') messaging.reportTyping(conversationId);
  }

  function changeSelection({ start, end }: Selection): void {
    const newSelection = { start: Math.min(start, end), end: Math.max(start, end) };
    setSelection(newSelection);
    if (!edit) updateViewState({ selection: newSelection });
  }

  return {
    text,
    selection,
    changeText,
    changeSelection,
    applyChange(change) {
      changeText(change.text);
      changeSelection(change.selection);
      requestedSelectionRef.current = change.selection;
    },
  };
}
