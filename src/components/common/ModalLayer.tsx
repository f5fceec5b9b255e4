// A modal layer on phones; render it beside the navigator. It is a plain view because iOS cannot present a picker
// or another native modal while one is closing.
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import type { ModalLayerProps } from './platformProps';

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  // Subscribes once, because the newest subscription gets the back action.
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleClose();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return (
    <View aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
