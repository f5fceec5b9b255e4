// The area around a menu, sheet or dialog. Pressing it closes the overlay.
import type { MouseEvent as ReactMouseEvent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCRIM_COLOR } from '../../config/designTokens';

interface BackdropProps {
  isDimmed?: boolean;
  forwardsRightClick?: boolean;
  onPress(): void;
}

/** A plain responder, so that it is never the overlay's first focusable element. */
export function Backdrop({ isDimmed = true, forwardsRightClick, onPress }: BackdropProps): ReactNode {
  const contextMenuProps = {
    // A right-click beside an open menu opens the menu of what is under the pointer.
    onContextMenu(event: ReactMouseEvent) {
      const { nativeEvent, clientX, clientY } = event;
      event.preventDefault();
      // Android also sends this event for the long press that has just opened the menu.
      if ((nativeEvent as PointerEvent).pointerType === 'touch') return;
      onPress();
      setTimeout(() =>
        document.elementFromPoint(clientX, clientY)?.dispatchEvent(new MouseEvent('contextmenu', nativeEvent)),
      );
    },
  };
  return (
    <View
      {...(forwardsRightClick && contextMenuProps)}
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { backgroundColor: SCRIM_COLOR } });
