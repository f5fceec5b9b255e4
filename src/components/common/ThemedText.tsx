// Text in one of the design's styles and tones.
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { createStyleCache } from './cachedStyle';

const getColorStyle = createStyleCache((color) => ({ color }));

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: TextTone;
}

export function ThemedText({ variant = 'body', tone = 'primary', style, ...props }: ThemedTextProps): ReactNode {
  return <Text {...props} style={[styles[variant], getColorStyle(usePalette().text[tone]), style]} />;
}

const styles = StyleSheet.create(TEXT_STYLES);
