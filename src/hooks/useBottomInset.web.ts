// The space to leave at the bottom of the window on desktop.
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useBottomInset(): number {
  return useSafeAreaInsets().bottom;
}
