// The appearance settings of a device.

export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const BACKGROUND_NAMES = ['sky', 'lavender', 'mint', 'sunset', 'stone'] as const;
export type BackgroundName = (typeof BACKGROUND_NAMES)[number];

export interface AppearanceSettings {
  colorScheme: (typeof COLOR_SCHEME_SETTINGS)[number];
  background: BackgroundName;
}
