// Six digit boxes over one text input, so that paste and autofill work.
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { SIGN_IN_CODE_LENGTH } from '../../domain/account/accountLimits';
import { AppError } from '../../domain/common/errors';
import { normalizeSignInCode } from '../../domain/common/inputSchemas';
import { ThemedText } from '../common/ThemedText';

export function assertCodeComplete(code: string): void {
  if (code.length === SIGN_IN_CODE_LENGTH) return;
  throw new AppError('auth.errors.codeIncomplete', `code has ${code.length} of ${SIGN_IN_CODE_LENGTH} digits`);
}

export function CodeInput({ code, onChangeCode }: { code: string; onChangeCode(code: string): void }): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : -1;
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
        autoFocus
        caretHidden
        aria-label={t('auth.codeLabel')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChangeCode(normalizeSignInCode(text).slice(-SIGN_IN_CODE_LENGTH))}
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
