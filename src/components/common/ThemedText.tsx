// Text in one of the design's styles and tones.
import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { limitClusters } from '../../utils/text';
import { createStyleCache } from './cachedStyle';

const getColorStyle = createStyleCache((color) => ({ color }));

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: TextTone;
}

/** Any string may hold another user's text: a name, a title or a preview. */
function limitStrings(node: ReactNode): ReactNode {
  return typeof node === 'string' ? limitClusters(node) : node;
}

export function ThemedText({
  variant = 'body',
  tone = 'primary',
  style,
  children,
  ...props
}: ThemedTextProps): ReactNode {
  return (
    <Text {...props} style={[styles[variant], getColorStyle(usePalette().text[tone]), style]}>
      {Array.isArray(children) ? Children.map(children, limitStrings) : limitStrings(children)}
    </Text>
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
