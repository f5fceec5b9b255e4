// The box of a checkbox. The control around it carries the role and the state.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIMARY_GRADIENT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { GradientView } from './GradientView';
import { ThemedIcon } from './ThemedIcon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { inputBorder } = usePalette();
  if (!isChecked) return <View style={[styles.box, { borderWidth: 1.5, borderColor: inputBorder }]} />;
  return (
    <GradientView colors={PRIMARY_GRADIENT} style={styles.box}>
      <ThemedIcon name="checkmark" size={16} tone="inverse" />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
});
