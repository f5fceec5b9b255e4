// Text in one of the design's styles and tones.
import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { scaleTextSize, TEXT_STYLES, type TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { limitClusters } from '../../utils/text';
import { createStyleCache } from './cachedStyle';
import { PlainText } from './plainElements';
import type { PlainTextProps } from './platformProps';

export const getColorStyle = createStyleCache((color) => ({ color }));
const getSizeStyle = createStyleCache((fontSize) => scaleTextSize(Number(fontSize), 1));

interface ThemedTextProps extends PlainTextProps {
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
  const { text, textScale, maxFontScale } = usePalette();
  const isScaled = textScale !== 1 && props.allowFontScaling !== false;
  const sizeStyle = isScaled && getSizeStyle(String(TEXT_STYLES[variant].fontSize! * textScale));
  return (
    <PlainText
      maxFontSizeMultiplier={maxFontScale || undefined}
      {...props}
      style={[styles[variant], sizeStyle, getColorStyle(text[tone]), style]}
    >
      {Array.isArray(children) ? Children.map(children, limitStrings) : limitStrings(children)}
    </PlainText>
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
