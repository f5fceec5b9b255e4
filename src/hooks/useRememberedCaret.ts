// Puts the composer's caret where the user left it or, after a restart, at the end of the draft.
import { useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { useConversationViewState } from './useConversationViewState';

export function useRememberedCaret(
  conversationId: string,
  inputRef: RefObject<TextInput | null>,
  textLength: number,
): TextInputProps['onSelectionChange'] {
  const { readViewState, updateViewState } = useConversationViewState(conversationId);
  const restoreCaret = useEffectEvent(() => {
    if (textLength === 0) return;
    const { selection } = readViewState();
    const { start, end } =
      selection && selection.end <= textLength ? selection : { start: textLength, end: textLength };
    if (Platform.OS === 'web') (inputRef.current as unknown as HTMLTextAreaElement).setSelectionRange(start, end);
    else inputRef.current?.setSelection(start, end);
  });
  useLayoutEffect(() => restoreCaret(), []);
  return ({ nativeEvent: { selection } }) => updateViewState({ selection });
}
