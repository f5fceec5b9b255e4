// A bordered text input with an optional icon, a trailing control and a focus ring.
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { CORNER_RADIUS, FONT_FAMILY, LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { PlainView } from './plainElements';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

export function InputBox({
  label,
  icon,
  isInvalid,
  trailing,
  boxStyle,
  style,
  placeholder,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const palette = usePalette();
  const fontSize = Math.round(15 * palette.textScale);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isInvalid ? palette.text.destructive : isFocused ? palette.text.accent : palette.inputBorder;
  return (
    <PlainView
      style={[
        styles.box,
        { borderColor, backgroundColor: palette.inputFill },
        isFocused && { boxShadow: `0px 0px 0px 1px ${borderColor}` },
        boxStyle,
      ]}
    >
      {icon && <ThemedIcon name={icon} size={18} style={styles.icon} />}
      {/* A multiline input's own placeholder wraps, which makes the empty field taller. */}
      {props.multiline && placeholder !== undefined && !props.value && (
        <ThemedText
          aria-hidden
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.title}
          style={[styles.placeholder, Boolean(trailing) && styles.placeholderBeforeControl]}
        >
          {placeholder}
        </ThemedText>
      )}
      <TextInput
        aria-label={label}
        placeholder={props.multiline ? undefined : placeholder}
        // Android otherwise wraps the placeholder of a single-line input.
        numberOfLines={props.multiline ? undefined : 1}
        placeholderTextColor={palette.text.secondary}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        // On desktop, Enter would otherwise leave no element focused.
        blurOnSubmit={Platform.OS === 'web' ? false : undefined}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.inputAfterIcon, { color: palette.text.primary, fontSize }, style]}
      />
      {trailing}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: CORNER_RADIUS.control },
  icon: { marginLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: 14,
    fontFamily: FONT_FAMILY.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  placeholder: { position: 'absolute', left: 14, right: 14, alignSelf: 'center', pointerEvents: 'none' },
  placeholderBeforeControl: { right: LAYOUT.touchTarget },
  inputAfterIcon: { paddingLeft: 10 },
});
