// A view filled with a top-to-bottom gradient. LinearGradient would measure itself and render each bubble twice.
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientViewProps } from './platformProps';

export function GradientView({ colors, style, ...props }: GradientViewProps): ReactNode {
  return <View {...props} style={[style, { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle]} />;
}
