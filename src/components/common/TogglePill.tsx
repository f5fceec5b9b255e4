// Pills that filter a list. A selected one has the primary gradient.
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT, PRIMARY_GRADIENT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { GradientView } from './GradientView';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface TogglePillProps extends PropsWithChildren {
  label: string;
  /** Follows the label. */
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function PillRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function TogglePill({ label, icon, isSelected, onPress, children }: TogglePillProps): ReactNode {
  const { bevel } = usePalette();
  const tone = isSelected ? 'inverse' : 'primary';
  // A browser allows `aria-selected` on no button.
  const stateProps = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isSelected };
  return (
    <PressableSurface {...stateProps} aria-label={label} onPress={onPress} style={styles.pill}>
      {isSelected ? (
        <GradientView colors={PRIMARY_GRADIENT} style={[StyleSheet.absoluteFill, styles.shape]} />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.shape, bevel]} />
      )}
      <ThemedText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
      {icon && <ThemedIcon name={icon} size={15} tone={tone} />}
      {children}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: LAYOUT.listGutter },
  pill: {
    flexGrow: 1,
    minWidth: 52,
    maxWidth: '100%',
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS.pill,
  },
  // The touch target is higher than the visible pill.
  shape: { marginVertical: 3, borderRadius: CORNER_RADIUS.pill },
  label: { flexShrink: 1 },
});
