// A button with hover, pressed and disabled feedback.
import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

export function PressableSurface({ style, ...props }: PressableSurfaceProps): ReactNode {
  const { hoverFill } = usePalette();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        hovered && { backgroundColor: hoverFill },
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75 }, disabled: { opacity: 0.5 } });
