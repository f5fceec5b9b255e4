// A GlassCard that is a button.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

export function PressableCard({
  isSelected,
  style,
  ...props
}: PressableSurfaceProps & { isSelected?: boolean }): ReactNode {
  const { bevel, selectedFill } = usePalette();
  return (
    <PressableSurface {...props} style={[styles.card, bevel, isSelected && { backgroundColor: selectedFill }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS.row, paddingHorizontal: 14, paddingVertical: 10 },
});
