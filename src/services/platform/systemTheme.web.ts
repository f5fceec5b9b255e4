// Applies the chosen appearance to the browser's controls and the installed app's title bar.
import type { ApplySystemTheme } from '../../types/adapters';

export const applySystemTheme: ApplySystemTheme = (colorScheme, titleBarColor) => {
  document.documentElement.style.colorScheme = colorScheme === 'system' ? 'light dark' : colorScheme;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', titleBarColor);
};
