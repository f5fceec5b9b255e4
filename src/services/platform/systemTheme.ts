// Applies the chosen color scheme to the phone's keyboard, pickers and dialogs.
import { Appearance } from 'react-native';
import type { ApplySystemTheme } from '../../types/adapters';

export const applySystemTheme: ApplySystemTheme = (colorScheme) =>
  Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
