// A card with the bevelled rim and no fill.
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';

export function GlassCard({ style, ...props }: ViewProps & { ref?: Ref<View> }): ReactNode {
  return <View {...props} style={[styles.card, usePalette().bevel, style]} />;
}

const styles = StyleSheet.create({ card: { borderRadius: CORNER_RADIUS.row, padding: 14 } });
