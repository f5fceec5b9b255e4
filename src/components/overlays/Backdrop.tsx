// The area around a menu, sheet or dialog. Pressing it closes the overlay.
import type { MouseEvent as ReactMouseEvent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCRIM_COLOR } from '../../config/designTokens';

interface BackdropProps {
  isDimmed?: boolean;
  /** A horizontal band of the window that is not dimmed. */
  clearBand?: { y: number; height: number };
  forwardsRightClick?: boolean;
  onPress(): void;
}

/** A plain responder, so that it is never the overlay's first focusable element. */
export function Backdrop({ isDimmed = true, clearBand, forwardsRightClick, onPress }: BackdropProps): ReactNode {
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
      style={[StyleSheet.absoluteFill, isDimmed && !clearBand && styles.dimmed]}
    >
      {isDimmed && clearBand && (
        <>
          <View style={[styles.dimmed, { height: Math.max(0, clearBand.y) }]} />
          <View style={[StyleSheet.absoluteFill, styles.dimmed, { top: clearBand.y + clearBand.height }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dimmed: { backgroundColor: SCRIM_COLOR } });
