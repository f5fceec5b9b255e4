// A view filled with a top-to-bottom gradient. LinearGradient would measure itself and render each bubble twice.
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { createStyleCache } from './cachedStyle';
import { PlainView } from './plainElements';
import type { GradientViewProps } from './platformProps';

const getGradientStyle = createStyleCache((colors) => ({ backgroundImage: `linear-gradient(${colors})` }) as ViewStyle);

export function GradientView({ colors, style, ...props }: GradientViewProps): ReactNode {
  return <PlainView {...props} style={[style, getGradientStyle(colors.join())]} />;
}
