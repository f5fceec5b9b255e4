// A layer that can be hidden while it keeps its size. With `display: none`, a list inside would measure its rows as empty.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

export function Pane({
  isVisible,
  style = StyleSheet.absoluteFill,
  ...props
}: ViewProps & { isVisible: boolean }): ReactNode {
  return <View {...props} collapsable={false} aria-hidden={!isVisible} style={[style, !isVisible && styles.hidden]} />;
}

const styles = StyleSheet.create({
  hidden: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
