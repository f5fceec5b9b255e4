// The appearance settings of a device.

export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const BACKGROUND_NAMES = ['sky', 'lavender', 'mint', 'sunset', 'stone'] as const;
export type BackgroundName = (typeof BACKGROUND_NAMES)[number];

export const TEXT_SIZES = ['small', 'standard', 'large', 'extraLarge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export interface AppearanceSettings {
  colorScheme: (typeof COLOR_SCHEME_SETTINGS)[number];
  background: BackgroundName;
  /** The default is `standard`. */
  textSize?: TextSize;
}
