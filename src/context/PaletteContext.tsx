// The active palette.
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { buildPalette, LIGHT_PALETTE, MAX_FONT_SCALE, type Palette } from '../config/designTokens';
import { applySystemTheme } from '../services/platform/systemTheme';
import { useAppServices } from './AppContext';

const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const { settings, isLoaded } = useStore(useAppServices().appearance.store);
  const { colorScheme, background, textSize } = settings;
  const systemScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const palette = useMemo(() => buildPalette(background, isDark, textSize), [background, isDark, textSize]);
  useEffect(() => applySystemTheme(colorScheme, palette.background[0]), [colorScheme, palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {isLoaded && children}
    </PaletteContext>
  );
}

/** Caps the font scale of the text in a header, a banner or another bar that does not scroll. */
export function BarFontScale({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const barPalette = useMemo(() => ({ ...palette, maxFontScale: MAX_FONT_SCALE.bar }), [palette]);
  return <PaletteContext value={barPalette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
