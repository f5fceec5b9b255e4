// A round call control with its label underneath.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CALL_COLORS, CORNER_RADIUS } from '../../config/designTokens';
import type { IconName } from '../../types/overlays';
import { PressableSurface, type PressableSurfaceProps } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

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
  const circleStyle = { width: size, height: size, backgroundColor: CALL_COLORS[isOn ? 'selectedControl' : variant] };
  // React Native has no aria-pressed.
  const toggleProps = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn };
  return (
    <PressableSurface
      suppressesDoubleTap={variant !== 'control'}
      aria-label={label}
      {...toggleProps}
      {...props}
      style={[styles.button, !isLabelHidden && styles.labelledButton]}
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
            <ThemedText variant={size > CONTROL_SIZE ? 'label' : 'detail'} tone="inverse" style={styles.label}>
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
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
    borderWidth: 1,
    borderColor: CALL_COLORS.outline,
  },
  hoveredCircle: { borderWidth: 2, borderColor: 'white' },
  hangUpIcon: { transform: [{ rotate: '135deg' }] },
  label: { textAlign: 'center' },
});
