// Six digit boxes over one text input, so that paste and autofill work. A long code gets a plain field.
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { LONG_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '../../domain/account/accountLimits';
import { AppError } from '../../domain/common/errors';
import { extractDigits } from '../../utils/text';
import { InputBox } from '../common/InputBox';
import { ThemedText } from '../common/ThemedText';

interface CodeInputProps {
  code: string;
  codeLength: number;
  onChangeCode(code: string): void;
}

/** Another client's request can replace a short code with a long one, which the user then pastes. */
export function getExpectedLength(code: string, sentLength: number): number {
  return code.length > sentLength ? LONG_CODE_LENGTH : sentLength;
}

export function getCodeHelpKey(codeLength: number): 'auth.longCodeHelp' | 'auth.codeHelp' {
  return codeLength === LONG_CODE_LENGTH ? 'auth.longCodeHelp' : 'auth.codeHelp';
}

export function assertCodeComplete(code: string, codeLength: number): void {
  if (code.length === codeLength) return;
  const reason = codeLength === LONG_CODE_LENGTH ? 'auth.errors.longCodeIncomplete' : 'auth.errors.codeIncomplete';
  throw new AppError(reason, `code has ${code.length} of ${codeLength} digits`);
}

export function CodeInput({ code, codeLength, onChangeCode }: CodeInputProps): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : -1;
  const inputProps = {
    autoFocus: true,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    value: code,
    onChangeText(text: string) {
      const digits = extractDigits(text);
      onChangeCode(digits.slice(digits.length < LONG_CODE_LENGTH ? -codeLength : -LONG_CODE_LENGTH));
    },
  } as const;

  if (codeLength === LONG_CODE_LENGTH)
    return <InputBox {...inputProps} label={t('auth.codeLabel')} icon="key-outline" />;
  return (
    <View style={styles.boxes}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            {
              borderColor: palette.inputBorder,
              backgroundColor: code[index] ? palette.selectedFill : palette.inputFill,
            },
            index === activeIndex && { borderWidth: 2, borderColor: palette.text.accent },
          ]}
        >
          <ThemedText variant="title">{code[index]}</ThemedText>
        </View>
      ))}
      <TextInput
        {...inputProps}
        caretHidden
        aria-label={t('auth.codeLabel')}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
  },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
