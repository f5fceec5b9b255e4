// The search pill.
import type { ReactNode } from 'react';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText(text: string): void;
  /** Called after Escape has cleared the field. */
  onEscape?(): void;
}

export function SearchField({ boxStyle, onEscape, ...props }: SearchFieldProps): ReactNode {
  const { t } = useAppTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={18}
      tone="secondary"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Escape' || isComposing || !(props.value || onEscape)) return;
    event.preventDefault();
    props.onChangeText('');
    onEscape?.();
  }

  return (
    <InputBox
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      onKeyPress={handleKeyPress}
      trailing={props.value !== '' && clearButton}
      {...props}
      boxStyle={[styles.box, boxStyle]}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: CORNER_RADIUS.pill, marginHorizontal: LAYOUT.listGutter, marginBottom: 8 },
});
