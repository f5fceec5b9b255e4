// Radio buttons drawn as tiles with a picture above the label, in a grid.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { IconCircle } from '../common/IconCircle';
import { PressableSurface } from '../common/PressableSurface';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedText } from '../common/ThemedText';
import { useIsNarrowWindow } from '../common/useTextScale';

type OptionTileProps = PropsWithChildren<{
  label: string;
  isSelected: boolean;
  columnCount?: number;
  onSelect(): void;
}>;

export function OptionTileGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <>
      <SectionLabel text={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {children}
      </View>
    </>
  );
}

export function OptionTile({ label, isSelected, columnCount = 3, onSelect, children }: OptionTileProps): ReactNode {
  const { bevel, text, selectedFill } = usePalette();
  const hasTwoColumns = useIsNarrowWindow(LAYOUT.tileRowMinWidth);
  const selectedStyle = { borderWidth: bevel.borderWidth, borderColor: text.accent, backgroundColor: selectedFill };
  return (
    <View style={[styles.cell, { width: `${99.99 / (hasTwoColumns ? 2 : columnCount)}%` }]}>
      <PressableSurface
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.tile, isSelected ? selectedStyle : bevel]}
      >
        {children}
        <ThemedText variant="captionStrong" style={styles.label}>
          {label}
        </ThemedText>
        {isSelected && (
          <View style={styles.badge}>
            <IconCircle icon="checkmark" size={22} />
          </View>
        )}
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cells have padding because a percentage width does not subtract `gap`.
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -LAYOUT.rowGap / 2 },
  cell: { padding: LAYOUT.rowGap / 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: CORNER_RADIUS.control,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
  badge: { position: 'absolute', top: -6, right: -6 },
});
