// Listens to events of the browser's window. It does nothing on phones.
import { useEffectEvent, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/** Captures, because react-native-web stops the key events of a text input from bubbling. */
const LISTENER_OPTIONS = { capture: true, passive: false };

export function useWindowEvent<Type extends keyof WindowEventMap>(
  type: Type,
  onEvent: (event: WindowEventMap[Type]) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    const forwardEvent = (event: WindowEventMap[Type]): void => handleEvent(event);
    window.addEventListener(type, forwardEvent, LISTENER_OPTIONS);
    return () => window.removeEventListener(type, forwardEvent, LISTENER_OPTIONS);
  }, [type]);
}
