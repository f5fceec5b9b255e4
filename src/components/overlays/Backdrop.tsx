// The area around a menu, sheet or dialog. Pressing it closes the overlay.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCRIM_COLOR } from '../../config/designTokens';

/** A plain responder, so that it is never the overlay's first focusable element. */
export function Backdrop({ isDimmed = true, onPress }: { isDimmed?: boolean; onPress(): void }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { backgroundColor: SCRIM_COLOR } });
