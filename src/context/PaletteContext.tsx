// The active palette.
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../config/designTokens';

const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
