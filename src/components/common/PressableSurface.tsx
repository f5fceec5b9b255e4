// A button with hover, pressed and disabled feedback.
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { isSuppressedSecondTap, recordFirstTap } from './doubleTap';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** For a button whose press puts another control in its position, which then ignores the second tap. */
  suppressesDoubleTap?: boolean;
}

/** react-native-web activates only the `button` role with the space bar. */
const SPACE_KEY_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

export function PressableSurface({ style, suppressesDoubleTap, onPress, ...props }: PressableSurfaceProps): ReactNode {
  const { hoverFill } = usePalette();

  function handlePress(event: GestureResponderEvent): void {
    if (isSuppressedSecondTap(event, props['aria-label'])) return;
    if (suppressesDoubleTap) recordFirstTap(event, props['aria-label']);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...(props.role && props.role !== 'button' && SPACE_KEY_PROPS)}
      {...props}
      onPress={handlePress}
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
