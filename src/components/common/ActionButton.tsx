// A labelled button.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS, DESTRUCTIVE_GRADIENT, LAYOUT, PRIMARY_GRADIENT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { GradientView } from './GradientView';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const VARIANT_GRADIENTS = { primary: PRIMARY_GRADIENT, destructive: DESTRUCTIVE_GRADIENT, secondary: null, text: null };

interface ActionButtonProps extends PressableSurfaceProps {
  label: string;
  variant?: keyof typeof VARIANT_GRADIENTS;
  icon?: IconName;
  isCompact?: boolean;
  isPending?: boolean;
}

export function ActionButton({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isPending,
  style,
  ...props
}: ActionButtonProps): ReactNode {
  const palette = usePalette();
  const gradient = VARIANT_GRADIENTS[variant];
  const tone = gradient ? 'inverse' : 'accent';
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isPending}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'primary' && styles.raised,
        variant === 'secondary' && { borderWidth: 1.5, borderColor: palette.text.accent },
        style,
      ]}
    >
      {gradient && <GradientView colors={gradient} style={[StyleSheet.absoluteFill, styles.fill]} />}
      {isPending && <ActivityIndicator aria-hidden size="small" color={palette.text[tone]} />}
      {icon && !isPending && <ThemedIcon name={icon} size={18} tone={tone} />}
      <ThemedText variant={isCompact ? 'label' : 'strong'} tone={tone} style={styles.label}>
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS.control,
  },
  compact: { minHeight: LAYOUT.touchTarget, paddingHorizontal: 14 },
  raised: { boxShadow: BOX_SHADOW.medium },
  fill: { borderRadius: CORNER_RADIUS.control },
  label: { flexShrink: 1, textAlign: 'center' },
});
