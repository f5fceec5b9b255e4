// A modal layer on desktop: traps the focus and closes on Escape.
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './platformProps';
import { useFocusRestoration } from './screenFocus';

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  // Modal's own restoration records the active element after a child's `autoFocus` has replaced it.
  useFocusRestoration(true);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
