// A layer that screen readers skip while something modal covers it, on phones. `aria-modal` alone does not do that.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverableLayerProps } from '../common/platformProps';

export function CoverableLayer({ isCovered, style, children }: CoverableLayerProps): ReactNode {
  return (
    <View collapsable={false} aria-hidden={isCovered} style={style}>
      {children}
    </View>
  );
}
