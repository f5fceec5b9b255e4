// The space to leave above the home indicator on phones. The open keyboard covers it.
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardState((state) => state.isVisible) ? 0 : bottom;
}
