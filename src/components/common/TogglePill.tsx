// Pills that filter a list. A selected one has the primary gradient.
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT, PRIMARY_GRADIENT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { GradientView } from './GradientView';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { getToggleProps } from './toggleProps';

/** How far a pill's badge extends above it. A scroll view clips its content. */
export const BADGE_OVERFLOW = 5;

interface TogglePillProps extends PropsWithChildren {
  label: string;
  /** Follows the label. */
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

/** Pills that do not fit scroll horizontally or, with `wraps`, continue on another line. */
export function PillRow({ wraps, children }: PropsWithChildren<{ wraps?: boolean }>): ReactNode {
  if (wraps) return <View style={[styles.row, styles.wrappingRow]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scrollFrame}
      contentContainerStyle={[styles.row, styles.scrollingRow]}
    >
      {children}
    </ScrollView>
  );
}

export function TogglePill({ label, icon, isSelected, onPress, children }: TogglePillProps): ReactNode {
  const { bevel } = usePalette();
  const tone = isSelected ? 'inverse' : 'primary';
  return (
    <PressableSurface {...getToggleProps(isSelected)} aria-label={label} onPress={onPress} style={styles.pill}>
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
  row: { flexDirection: 'row', columnGap: 6, paddingHorizontal: LAYOUT.listGutter },
  wrappingRow: { flexWrap: 'wrap' },
  scrollFrame: { flexGrow: 0, flexShrink: 0, marginTop: -BADGE_OVERFLOW },
  scrollingRow: { flexGrow: 1, paddingTop: BADGE_OVERFLOW },
  pill: {
    flexGrow: 1,
    minWidth: LAYOUT.touchTarget,
    maxWidth: '100%',
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS.pill,
  },
  // The touch target is higher than the visible pill.
  shape: { marginVertical: 3, borderRadius: CORNER_RADIUS.pill },
  label: { flexShrink: 1 },
});
