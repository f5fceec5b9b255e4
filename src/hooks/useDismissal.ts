// Ends a mode of the visible screen with Escape or Android's back action, before either closes the screen.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { findTopModal } from './useAppCommands';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useWindowEvent } from './useWindowEvent';

export function useDismissal(isActive: boolean, onDismiss: () => void): void {
  const isEnabled = useIsScreenVisible() && isActive;
  useWindowEvent('keydown', (event) => {
    if (!isEnabled || event.key !== 'Escape' || event.isComposing || event.defaultPrevented || findTopModal()) return;
    event.preventDefault();
    onDismiss();
  });
  const handleBack = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
