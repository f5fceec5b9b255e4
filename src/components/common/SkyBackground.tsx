// The full-height background gradient.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { GradientView } from './GradientView';

export function SkyBackground({ children }: PropsWithChildren): ReactNode {
  return (
    <GradientView colors={usePalette().background} style={styles.fill}>
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
