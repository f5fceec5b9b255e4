// The title of the open note. It wraps, but holds no line break.
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { FONT_STYLES, LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { NOTE_TITLE_LIMIT } from '../../domain/favorite/favoriteLimits';
import type { NoteSource } from '../../domain/favorite/noteSource';
import { useOverlays } from '../../hooks/useOverlays';
import { LengthCounter } from '../common/LengthCounter';
import { useNoteSource } from './useNoteSource';

/** Without `field-sizing`, which Firefox ESR lacks, a browser's text area does not grow by itself. */
function fitHeight(input: TextInput | null): void {
  if (Platform.OS !== 'web' || !input || CSS.supports('field-sizing', 'content')) return;
  const textArea = input as unknown as HTMLElement;
  textArea.style.height = '0';
  textArea.style.height = `${textArea.scrollHeight}px`;
}

export function NoteTitleField({ source, onSubmit }: { source: NoteSource; onSubmit(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { text, divider, isDark } = usePalette();
  const { runWithErrorToast } = useOverlays();
  const inputRef = useRef<TextInput>(null);
  const title = useNoteSource(source, (state) => state.title);
  const isReadOnly = useNoteSource(source, (state) => state.isReadOnly);
  useLayoutEffect(() => fitHeight(inputRef.current), [title]);
  return (
    <View onLayout={() => fitHeight(inputRef.current)} style={[styles.row, { borderBottomColor: divider }]}>
      <TextInput
        ref={inputRef}
        multiline
        maxFontSizeMultiplier={MAX_FONT_SCALE.title}
        aria-label={t('favorites.titleLabel')}
        placeholder={t('favorites.titleLabel')}
        placeholderTextColor={text.secondary}
        autoComplete="off"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        enterKeyHint="next"
        // react-native-web reads only the older of these two props.
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        readOnly={isReadOnly}
        value={title}
        onChangeText={(newTitle) => runWithErrorToast(() => source.setTitle(newTitle.replace(/[\r\n]+/g, ' ')))}
        onSubmitEditing={onSubmit}
        style={[styles.input, { color: text.primary }, title ? FONT_STYLES.bold : FONT_STYLES.regular]}
      />
      <LengthCounter text={title} limit={NOTE_TITLE_LIMIT} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A longer title scrolls, so that the body keeps most of their common height.
  row: { maxHeight: '45%', paddingHorizontal: LAYOUT.formGutter, borderBottomWidth: 1 },
  input: {
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
    flexShrink: 1,
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 14,
    fontSize: 22,
    lineHeight: 30,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
