// A modal layer on desktop: holds the focus and closes on Escape. It is a plain view because react-native-web's Modal
// stacks in the order of opening and above everything else, toasts and the minimized call included.
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { findTopModal } from '../../hooks/useAppCommands';
import { useWindowEvent } from '../../hooks/useWindowEvent';
import type { ModalLayerProps } from './platformProps';
import { isFocusLost, useFocusRestoration } from './screenFocus';

const CONTROL_SELECTOR = ':is(button, input, textarea):enabled, a[href], video, [tabindex="0"]';

export function ModalLayer({ label, isUnsolicited, onClose, children }: ModalLayerProps): ReactNode {
  const layerRef = useRef<View & HTMLElement>(null);
  const hasTouchStartedRef = useRef(false);
  useFocusRestoration();

  function focusControl(index: 0 | -1): void {
    const layer = layerRef.current!;
    ([...layer.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].at(index) ?? layer).focus({ preventScroll: true });
  }

  useEffect(() => {
    const layer = layerRef.current!;
    if (layer.contains(document.activeElement)) return;
    const mainField = layer.querySelector<HTMLElement>('[data-main-field]');
    if (mainField) mainField.focus({ preventScroll: true });
    else if (!isUnsolicited) focusControl(0);
    else if (!document.activeElement?.matches(':read-write')) layer.focus();
  }, [isUnsolicited]);
  // A render can remove or disable the focused control.
  useEffect(() => {
    if (isFocusLost()) layerRef.current!.focus();
  });

  useWindowEvent('keydown', (event) => {
    const layer = layerRef.current!;
    if (findTopModal() !== layer || event.defaultPrevented || event.isComposing) return;
    const target = event.target as Element;
    const isCoveredField = !layer.contains(target) && target.matches(':read-write');
    const leavesField = event.key === 'Tab' || (event.key === 'Enter' && target.matches('input'));
    if (event.key !== 'Escape' && !(isCoveredField && leavesField)) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    if (event.key === 'Tab') layer.focus();
    if (event.key === 'Escape' && !event.repeat) onClose();
  });

  // Releasing the long press that opened the layer would click whatever is now under the finger.
  useWindowEvent('touchstart', () => (hasTouchStartedRef.current = true));
  useWindowEvent('touchend', (event) => !hasTouchStartedRef.current && event.cancelable && event.preventDefault());

  return (
    <>
      <View tabIndex={0} onFocus={() => focusControl(-1)} />
      <View ref={layerRef} role="dialog" aria-modal aria-label={label} tabIndex={-1} style={styles.layer}>
        {children}
      </View>
      <View tabIndex={0} onFocus={() => focusControl(0)} />
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: 'fixed' as ViewStyle['position'], inset: 0 } });
