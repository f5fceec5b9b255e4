// Whether the window is wide enough for the list and detail panes side by side.
import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../config/designTokens';

export function useIsSplitView(): boolean {
  return useWindowDimensions().width >= LAYOUT.splitViewMinWidth;
}
