// Reports the left and right arrow keys, on desktop.
import { useEffect } from 'react';
import { Platform } from 'react-native';

const KEY_OFFSETS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function useArrowKeys(onMove: (offset: number) => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // Alt with an arrow key is the browser's Back or Forward.
    const handleKey = ({ key, altKey }: KeyboardEvent): unknown =>
      !altKey && KEY_OFFSETS[key] && onMove(KEY_OFFSETS[key]);
    window.addEventListener('keydown', handleKey);
    return () => window.removeEventListener('keydown', handleKey);
  }, [onMove]);
}
