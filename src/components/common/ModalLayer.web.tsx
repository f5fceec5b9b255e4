// A modal layer on desktop: traps the focus and closes on Escape.
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './platformProps';

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
