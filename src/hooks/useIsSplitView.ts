// How many panes the window shows side by side.
import { useSyncExternalStore } from 'react';
import { Dimensions, Platform } from 'react-native';
import { LAYOUT } from '../config/designTokens';
import type { PaneCount } from '../types/routes';

const { width: screenWidth, height: screenHeight } = Dimensions.get('screen');

/** False on phones, which use the native stack. It is constant, so rotating or resizing never remounts a screen. */
export const HAS_PANES = Platform.OS === 'web' || Math.min(screenWidth, screenHeight) >= LAYOUT.tabletMinSide;

export function getPaneCount(): PaneCount {
  const { width } = Dimensions.get('window');
  if (!HAS_PANES || width < LAYOUT.splitViewMinWidth) return 1;
  return width < LAYOUT.sidePanelMinWidth ? 2 : 3;
}

export function subscribeToWindowSize(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsSplitView(): boolean {
  return useSyncExternalStore(subscribeToWindowSize, () => getPaneCount() > 1);
}
