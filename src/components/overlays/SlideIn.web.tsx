// Slides its content in on desktop, with a CSS animation.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { SlideInProps } from '../common/platformProps';

export function SlideIn({ fromEdge, style, ...props }: SlideInProps): ReactNode {
  return <View {...props} style={[style, styles[fromEdge]]} />;
}

function createAnimation(offset: number): ViewStyle {
  return {
    animationKeyframes: [{ from: { transform: `translateY(${offset}px)` } }],
    animationDuration: '140ms',
  } as ViewStyle;
}

const styles = StyleSheet.create({ top: createAnimation(-24), bottom: createAnimation(24) });
