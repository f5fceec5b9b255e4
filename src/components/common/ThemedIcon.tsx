// An Ionicons glyph in one of the design's tones. Without `label` it is hidden from assistive technology.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import type { TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { createStyleCache } from './cachedStyle';
import { PlainText } from './plainElements';
import { getColorStyle } from './ThemedText';

// `PlatformRoot` loads the font. The Ionicons component would check for it, and compile an inline style, for each icon.
const getGlyphStyle = createStyleCache((size) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize: Number(size),
  fontStyle: 'normal',
  fontWeight: 'normal',
  userSelect: 'none',
}));

interface ThemedIconProps extends Pick<TextProps, 'style' | 'testID'> {
  name: IconName;
  size?: number;
  tone?: TextTone;
  label?: string;
}

export const ThemedIcon = memo(function ThemedIcon({
  name,
  size = 20,
  tone = 'secondary',
  label,
  style,
  testID,
}: ThemedIconProps): ReactNode {
  const accessibilityProps = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <PlainText
      {...accessibilityProps}
      testID={testID}
      allowFontScaling={false}
      style={[getGlyphStyle(String(size)), getColorStyle(usePalette().text[tone]), style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </PlainText>
  );
});
