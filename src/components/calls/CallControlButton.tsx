// A round call control with its label underneath.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CALL_COLORS, CORNER_RADIUS, MAX_FONT_SCALE } from '../../config/designTokens';
import type { IconName } from '../../types/overlays';
import { PressableSurface, type PressableSurfaceProps } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { getToggleProps } from '../common/toggleProps';
import { useIsNarrowWindow } from '../common/useTextScale';

const CONTROL_SIZE = 54;

interface CallControlButtonProps extends PressableSurfaceProps {
  label: string;
  variant?: 'control' | 'accept' | 'hangUp';
  /** Makes the button a toggle. */
  isOn?: boolean;
  icon?: IconName;
  size?: number;
  isLabelHidden?: boolean;
}

export function CallControlButton({
  label,
  variant = 'control',
  isOn,
  icon = 'call',
  size = CONTROL_SIZE,
  isLabelHidden,
  ...props
}: CallControlButtonProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const circleStyle = { width: size, height: size, backgroundColor: CALL_COLORS[isOn ? 'selectedControl' : variant] };
  return (
    <PressableSurface
      suppressesDoubleTap={variant !== 'control'}
      aria-label={label}
      {...(isOn !== undefined && getToggleProps(isOn))}
      {...props}
      style={[styles.button, !isLabelHidden && [styles.labelledButton, isNarrowWindow && styles.narrowButton]]}
    >
      {({ hovered }: { pressed: boolean; hovered?: boolean }) => (
        <>
          <View style={[styles.circle, circleStyle, hovered && styles.hoveredCircle]}>
            <ThemedIcon
              name={icon}
              size={Math.round(size * 0.44)}
              tone="inverse"
              style={variant === 'hangUp' && styles.hangUpIcon}
            />
          </View>
          {!isLabelHidden && (
            <ThemedText
              variant={size > CONTROL_SIZE ? 'label' : 'detail'}
              tone="inverse"
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              style={styles.label}
            >
              {label}
            </ThemedText>
          )}
        </>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 6, borderRadius: CORNER_RADIUS.control, backgroundColor: 'transparent' },
  labelledButton: { flex: 1, maxWidth: 124 },
  // Three a row, so that no label is wider than its button.
  narrowButton: { minWidth: '30%' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
    borderWidth: 1,
    borderColor: CALL_COLORS.outline,
  },
  hoveredCircle: { borderWidth: 2, borderColor: 'white' },
  hangUpIcon: { transform: [{ rotate: '135deg' }] },
  label: { maxWidth: '100%', textAlign: 'center' },
});
