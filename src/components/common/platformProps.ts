// Props of the components that have a phone and a desktop implementation.
import type { ReactNode, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import type { Gradient } from '../../config/designTokens';

export interface CoverableLayerProps extends Pick<ViewProps, 'style' | 'children'> {
  isCovered: boolean;
  /** On desktop, a focused text field in the layer stays usable until it loses the focus. */
  keepsTyping?: boolean;
}

export interface GradientViewProps extends ViewProps {
  colors: Gradient;
}

export interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

export interface ModalLayerProps {
  label: string;
  /** The user did not open it and may be typing, so it focuses no control and leaves a text field focused. */
  isUnsolicited?: boolean;
  /** Called for Escape and for the system's back action. */
  onClose(): void;
  children: ReactNode;
}

export interface SlideInProps extends ViewProps {
  fromEdge: 'top' | 'bottom';
}

/** A day is a result of `getLocalDayIndex`. */
export interface DayFieldProps {
  label: string;
  day: number;
  onChange(day: number): void;
}
