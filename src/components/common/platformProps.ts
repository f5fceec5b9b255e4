// Props of the components that have a phone and a desktop implementation.
import type { ReactNode, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import type { Gradient } from '../../config/designTokens';

export interface GradientViewProps extends ViewProps {
  colors: Gradient;
}

export interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

export interface ModalLayerProps {
  label: string;
  /** Called for Escape and for the system's back action. */
  onClose(): void;
  children: ReactNode;
}

export interface SlideInProps extends ViewProps {
  fromEdge: 'top' | 'bottom';
}
