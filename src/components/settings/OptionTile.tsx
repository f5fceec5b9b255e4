// A radio button drawn as a tile with a picture above its label.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { IconCircle } from '../common/IconCircle';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';

type OptionTileProps = PropsWithChildren<{ label: string; isSelected: boolean; onSelect(): void }>;

export function OptionTile({ label, isSelected, onSelect, children }: OptionTileProps): ReactNode {
  const { bevel, text, selectedFill } = usePalette();
  const selectedStyle = { borderWidth: bevel.borderWidth, borderColor: text.accent, backgroundColor: selectedFill };
  return (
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
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: 96,
    flexGrow: 1,
    maxWidth: '32.3%',
    alignItems: 'center',
    gap: 6,
    padding: 12,
    borderRadius: CORNER_RADIUS.control,
  },
  label: { textAlign: 'center' },
  badge: { position: 'absolute', top: 5, right: 5 },
});
