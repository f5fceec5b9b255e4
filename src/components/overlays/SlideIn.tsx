// Fades and slides its content in on phones.
import type { ReactNode } from 'react';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import type { SlideInProps } from '../common/platformProps';

export function SlideIn({ fromEdge, ...props }: SlideInProps): ReactNode {
  return <Animated.View {...props} entering={(fromEdge === 'top' ? FadeInUp : FadeInDown).duration(180)} />;
}
