// A borderless text input of the Note Editor.
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';

export function NoteTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { text, isDark } = usePalette();
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={text.secondary}
      {...props}
      style={[styles.input, { color: text.primary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: LAYOUT.formGutter,
    paddingTop: 16,
    paddingBottom: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
