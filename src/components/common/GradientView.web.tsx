// A view filled with a top-to-bottom gradient. LinearGradient would measure itself and render each bubble twice.
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createStyleCache } from './cachedStyle';
import type { GradientViewProps } from './platformProps';

const getGradientStyle = createStyleCache((colors) => ({ backgroundImage: `linear-gradient(${colors})` }) as ViewStyle);

export function GradientView({ colors, style, ...props }: GradientViewProps): ReactNode {
  return <View {...props} style={[style, getGradientStyle(colors.join())]} />;
}
