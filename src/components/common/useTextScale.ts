// The effective text scale, and whether the window is narrow or short for text of that size.
import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';

/** The product of the system's font scale and the app's text size. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * usePalette().textScale;
}

/** `minWidth` is the window width that a layout needs at a text scale of 1. */
export function useIsNarrowWindow(minWidth = LAYOUT.narrowWindowWidth): boolean {
  return useWindowDimensions().width < minWidth * useTextScale();
}

/** `minHeight` is the window height that a layout needs at a text scale of 1. */
export function useIsShortForText(minHeight = LAYOUT.shortWindowHeight): boolean {
  return useWindowDimensions().height < minHeight * useTextScale();
}
