// A layer that can be hidden while it keeps its size. With `display: none`, a list inside would measure its rows as empty.
import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const VisibilityContext = createContext(true);

export function useIsPaneVisible(): boolean {
  return use(VisibilityContext);
}

export function Pane({
  isVisible,
  style = StyleSheet.absoluteFill,
  children,
  ...props
}: ViewProps & { isVisible: boolean }): ReactNode {
  const isParentVisible = useIsPaneVisible();
  return (
    <View {...props} aria-hidden={!isVisible} style={[style, !isVisible && styles.hidden]}>
      <VisibilityContext value={isVisible && isParentVisible}>{children}</VisibilityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
