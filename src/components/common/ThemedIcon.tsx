// An Ionicons glyph in one of the design's tones. Without `label` it is hidden from assistive technology.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import type { TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';

interface ThemedIconProps extends Pick<TextProps, 'style' | 'testID'> {
  name: IconName;
  size?: number;
  tone?: TextTone;
  label?: string;
}

export const ThemedIcon = memo(function ThemedIcon({
  size = 20,
  tone = 'secondary',
  label,
  ...props
}: ThemedIconProps): ReactNode {
  const accessibilityProps = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons {...props} {...accessibilityProps} size={size} color={usePalette().text[tone]} />;
});
