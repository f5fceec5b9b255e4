// A round button with an icon and an accessible name.
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LAYOUT, type TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { IconCircle } from './IconCircle';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';

interface IconButtonProps extends PressableSurfaceProps {
  icon: IconName;
  label: string;
  /** `opaque` is for a button that overlaps content. */
  variant?: 'plain' | 'primary' | 'opaque';
  tone?: TextTone;
  iconSize?: number;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = 'accent',
  iconSize = 22,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { bevel, overlay } = usePalette();
  return (
    <PressableSurface
      aria-label={label}
      {...props}
      style={[styles.button, variant === 'opaque' && [bevel, { backgroundColor: overlay }], style]}
    >
      {variant === 'primary' ? (
        <IconCircle icon={icon} size={LAYOUT.touchTarget} />
      ) : (
        <ThemedIcon name={icon} size={iconSize} tone={tone} />
      )}
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    borderRadius: LAYOUT.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
