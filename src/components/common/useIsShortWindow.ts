// Whether the window is too short for the usual spacing, as at 200% browser zoom.
import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../../config/designTokens';

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < LAYOUT.shortWindowHeight;
}
