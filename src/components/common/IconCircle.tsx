// A white icon on a gradient circle.
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DESTRUCTIVE_GRADIENT, PRIMARY_GRADIENT } from '../../config/designTokens';
import type { IconName } from '../../types/overlays';
import { GradientView } from './GradientView';
import { ThemedIcon } from './ThemedIcon';

export const IconCircle = memo(function IconCircle({
  icon,
  size,
  isDestructive,
}: {
  icon: IconName;
  size: number;
  isDestructive?: boolean;
}): ReactNode {
  return (
    <GradientView
      colors={isDestructive ? DESTRUCTIVE_GRADIENT : PRIMARY_GRADIENT}
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <ThemedIcon name={icon} size={Math.round(size * 0.45)} tone="inverse" />
    </GradientView>
  );
});

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
