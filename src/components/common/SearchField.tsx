// The search pill.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ boxStyle, ...props }: SearchFieldProps): ReactNode {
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
  return (
    <InputBox
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      {...props}
      boxStyle={[styles.box, boxStyle]}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: CORNER_RADIUS.pill, marginHorizontal: LAYOUT.listGutter, marginBottom: 8 },
});
