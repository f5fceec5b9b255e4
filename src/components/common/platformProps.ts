// Props of the components that have a phone and a desktop implementation.
import type { ReactNode, Ref } from 'react';
import type { TextProps, View, ViewProps } from 'react-native';
import type { Gradient } from '../../config/designTokens';

export interface CoverableLayerProps extends Pick<ViewProps, 'style' | 'children'> {
  isCovered: boolean;
  /** On desktop, a focused text field in the layer stays usable until it loses the focus. */
  keepsTyping?: boolean;
}

type SharedPropName = 'children' | 'style' | 'testID' | 'role' | 'aria-label' | 'aria-hidden';
type EventPropName = 'onPointerEnter' | 'onPointerLeave' | 'onFocus' | 'onBlur';

export interface PlainViewProps extends Pick<ViewProps, SharedPropName | EventPropName | 'tabIndex'> {
  /** On desktop, the element has no `measure` methods. */
  ref?: Ref<View>;
}

export interface PlainTextProps
  extends
    Pick<TextProps, SharedPropName | 'numberOfLines' | 'selectable' | 'onPress'>,
    Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>,
    Pick<ViewProps, 'aria-live'> {
  /** Desktop only. */
  lang?: string;
}

export interface GradientViewProps extends Omit<PlainViewProps, 'ref'> {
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
