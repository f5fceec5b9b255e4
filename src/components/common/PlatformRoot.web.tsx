// The desktop app's outermost view. It leaves the gesture, animation and keyboard libraries out of the start-up bundle.
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_SOURCES } from '../../config/fonts.web';
import { registerFontFaces } from '../../utils/fontFaces';

registerFontFaces(FONT_SOURCES);

const INITIAL_METRICS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight },
};

export function PlatformRoot({ children }: PropsWithChildren): ReactNode {
  return <SafeAreaProvider initialMetrics={INITIAL_METRICS}>{children}</SafeAreaProvider>;
}
