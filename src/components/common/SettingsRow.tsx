// A card with an icon tile and a label that opens a screen, runs an action or toggles a setting.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BADGE_FILLS, CORNER_RADIUS, LAYOUT, PRIMARY_GRADIENT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { PlainView } from './plainElements';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useIsNarrowWindow } from './useTextScale';

interface SettingsRowProps extends PressableSurfaceProps {
  icon: IconName;
  label: string;
  description?: string;
  /** Makes the row a switch. */
  isChecked?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

export function SettingsRow({
  icon,
  label,
  description,
  isChecked,
  isSelected,
  isDestructive,
  hasChevron,
  ...props
}: SettingsRowProps): ReactNode {
  const { bevel, selectedFill } = usePalette();
  const hasIcon = !useIsNarrowWindow(LAYOUT.tileRowMinWidth);
  const isSwitch = isChecked !== undefined;
  return (
    <PressableSurface
      role={isSwitch ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      {...props}
      style={[styles.row, bevel, isSelected && { backgroundColor: selectedFill }]}
    >
      {hasIcon && (
        <PlainView style={[styles.tile, bevel]}>
          <ThemedIcon name={icon} tone={isDestructive ? 'destructive' : 'accent'} />
        </PlainView>
      )}
      <PlainView style={styles.text}>
        <ThemedText variant="label" tone={isDestructive ? 'destructive' : 'primary'}>
          {label}
        </ThemedText>
        {description !== undefined && (
          <ThemedText variant="detail" tone="secondary">
            {description}
          </ThemedText>
        )}
      </PlainView>
      {isSwitch && (
        <PlainView style={[styles.track, isChecked && styles.checkedTrack]}>
          <PlainView style={styles.thumb} />
        </PlainView>
      )}
      {hasChevron && <ThemedIcon name="chevron-forward" size={16} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: CORNER_RADIUS.row,
  },
  tile: { width: 38, height: 38, borderRadius: CORNER_RADIUS.small, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: CORNER_RADIUS.pill, backgroundColor: BADGE_FILLS.muted },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: PRIMARY_GRADIENT[0] },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: 'white' },
});
