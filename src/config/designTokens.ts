// Colors, type, radii, shadows and layout measures. docs/LOOK.md explains them.
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import type { BackgroundName, TextSize } from '../domain/account/appearance';

export type Gradient = readonly [string, string, ...string[]];

/** White text reaches 4.5:1 on it. */
export const PRIMARY_GRADIENT: Gradient = ['#0D7BC5', '#085FA3'];

const BEVELS = StyleSheet.create({
  light: {
    borderWidth: 1.5,
    borderTopColor: 'rgba(255, 255, 255, 0.85)',
    borderLeftColor: 'rgba(255, 255, 255, 0.55)',
    borderBottomColor: 'rgba(10, 77, 122, 0.35)',
    borderRightColor: 'rgba(10, 77, 122, 0.22)',
  },
  dark: {
    borderWidth: 1.5,
    borderTopColor: 'rgba(255, 255, 255, 0.45)',
    borderLeftColor: 'rgba(255, 255, 255, 0.3)',
    borderBottomColor: 'rgba(255, 255, 255, 0.14)',
    borderRightColor: 'rgba(255, 255, 255, 0.2)',
  },
});

export const LIGHT_PALETTE = {
  isDark: false,
  /** Multiplies every text size, in addition to the system's font scale. */
  textScale: 1,
  /** Caps the system's font scale. 0 is no cap. */
  maxFontScale: 0,
  background: ['#87CEEB', '#C5E8F7', '#E8F6FF'] as Gradient,
  /** Menus, sheets, dialogs and toasts are opaque. */
  overlay: '#E8F6FF',
  text: { primary: '#1A2840', secondary: '#395065', accent: '#074F88', destructive: '#9B1313', inverse: '#FFFFFF' },
  inputFill: 'rgba(255, 255, 255, 0.35)',
  inputBorder: '#4F6F8C',
  bannerFill: 'rgba(30, 156, 240, 0.08)',
  selectedFill: 'rgba(30, 156, 240, 0.12)',
  hoverFill: 'rgba(255, 255, 255, 0.3)',
  outgoingFill: 'rgba(255, 255, 255, 0.5)',
  incomingFill: PRIMARY_GRADIENT,
  divider: 'rgba(30, 156, 240, 0.25)',
  bevel: BEVELS.light,
};

export type Palette = typeof LIGHT_PALETTE;
export type TextTone = keyof Palette['text'];

const DARK_PALETTE: Palette = {
  isDark: true,
  textScale: 1,
  maxFontScale: 0,
  background: ['#0F2027', '#203A43', '#2C5364'],
  overlay: '#1B333D',
  text: { primary: '#FFFFFF', secondary: '#D3DEE4', accent: '#ADDEFF', destructive: '#FFCCCC', inverse: '#FFFFFF' },
  inputFill: 'rgba(0, 0, 0, 0.18)',
  inputBorder: '#93A9B5',
  bannerFill: 'rgba(30, 156, 240, 0.12)',
  selectedFill: 'rgba(30, 156, 240, 0.18)',
  hoverFill: 'rgba(255, 255, 255, 0.07)',
  outgoingFill: 'rgba(255, 255, 255, 0.09)',
  incomingFill: ['#17456B', '#12385A'],
  divider: 'rgba(255, 255, 255, 0.16)',
  bevel: BEVELS.dark,
};

type BackgroundColors = Partial<Pick<Palette, 'background' | 'overlay'>>;

/** Every text tone reaches 4.5:1 on each of these colors. */
const BACKGROUNDS: Record<BackgroundName, { light: BackgroundColors; dark: BackgroundColors }> = {
  sky: { light: {}, dark: {} },
  lavender: {
    light: { background: ['#CDC2F7', '#E2DCFB', '#F4F1FF'], overlay: '#F4F1FF' },
    dark: { background: ['#0F0C29', '#302B63', '#24243E'], overlay: '#26224D' },
  },
  mint: {
    light: { background: ['#94DDC0', '#C9F0DF', '#ECFBF4'], overlay: '#ECFBF4' },
    dark: { background: ['#0A1F19', '#16382D', '#215041'], overlay: '#153329' },
  },
  sunset: {
    light: { background: ['#FBBFA4', '#FDDDC6', '#FFF4E8'], overlay: '#FFF4E8' },
    dark: { background: ['#241019', '#45202D', '#61342F'], overlay: '#3B1D27' },
  },
  stone: {
    light: { background: ['#CBD2DA', '#E3E7EC', '#F6F7F9'], overlay: '#F6F7F9' },
    dark: { background: ['#0C0D10', '#191B20', '#272A31'], overlay: '#22252B' },
  },
};

/** Messages are 14, 15, 17 and 20. */
export const TEXT_SCALES: Record<TextSize, number> = {
  small: 14 / 15,
  standard: 1,
  large: 17 / 15,
  extraLarge: 20 / 15,
};

export function buildPalette(
  backgroundName: BackgroundName,
  isDark: boolean,
  textSize: TextSize = 'standard',
): Palette {
  const { light, dark } = BACKGROUNDS[backgroundName];
  const textScale = TEXT_SCALES[textSize];
  return isDark ? { ...DARK_PALETTE, ...dark, textScale } : { ...LIGHT_PALETTE, ...light, textScale };
}

/** White text reaches 4.5:1 on each of these fills. */
export const DESTRUCTIVE_GRADIENT: Gradient = ['#E02424', '#C0392B'];
export const BADGE_FILLS = { unread: '#188842', muted: '#5C6F80', tab: '#E01414' };
/** Darkens a part of an incoming bubble, so white text keeps its contrast. */
export const INCOMING_INSET_FILL = 'rgba(0, 0, 0, 0.2)';
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.45)';

/** The call screens are dark in both color schemes. White text reaches 4.5:1 on each fill. */
export const CALL_COLORS = {
  incomingBackground: ['#0A1628', '#0D2244', '#173A6B'] as Gradient,
  /** Covers the sky gradient. */
  scrim: 'rgba(4, 18, 34, 0.66)',
  bar: 'rgba(0, 0, 0, 0.35)',
  card: '#0A1A30',
  outline: 'rgba(255, 255, 255, 0.35)',
  control: 'rgba(255, 255, 255, 0.18)',
  selectedControl: '#0D7BC5',
  /** A border, never a fill. */
  speaking: '#4ADE80',
  accept: '#24883D',
  hangUp: '#E02424',
};

export const CORNER_RADIUS = { small: 10, control: 14, row: 18, dialog: 20, card: 24, pill: 999 };

export const BOX_SHADOW = {
  low: '2px 4px 10px rgba(14, 110, 168, 0.18)',
  medium: '0px 4px 12px rgba(30, 156, 240, 0.4)',
  high: '0px 4px 24px rgba(6, 44, 74, 0.35)',
};

export const LAYOUT = {
  listGutter: 14,
  formGutter: 20,
  rowGap: 10,
  touchTarget: 44,
  splitViewMinWidth: 900,
  sidePanelMinWidth: 1_200,
  sidePanelWidth: 340,
  tabletMinSide: 600,
  shortWindowHeight: 560,
  narrowWindowWidth: 360,
  /** Narrower only relative to enlarged text. Labelled tiles then have two columns, and rows drop their icon tiles. */
  tileRowMinWidth: 300,
  tabRailWidth: 96,
  listPaneWidth: 360,
  maxBubbleWidth: 560,
  maxContentWidth: 640,
};

/** Caps the system's font scale for text whose container cannot grow, or would grow at the content's expense. */
export const MAX_FONT_SCALE = { bar: 1.3, title: 1.6 };

/** Phones fall back to a system font for scripts that Inter lacks; a browser needs the fallback named. */
const withFallback = (fontFamily: string): string =>
  Platform.select({ web: `${fontFamily}, sans-serif`, default: fontFamily });

export const FONT_FAMILY = {
  regular: withFallback('Inter_400Regular'),
  semiBold: withFallback('Inter_600SemiBold'),
  bold: withFallback('Inter_700Bold'),
};

export const CODE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  web: 'ui-monospace, Menlo, Consolas, monospace',
  default: 'monospace',
});

/** Each Inter weight is its own family. In a browser, `fontWeight` selects the weight of the fallback font. */
export const FONT_STYLES = {
  regular: { fontFamily: FONT_FAMILY.regular },
  semiBold: { fontFamily: FONT_FAMILY.semiBold, fontWeight: Platform.select({ web: '600' as const }) },
  bold: { fontFamily: FONT_FAMILY.bold, fontWeight: Platform.select({ web: '700' as const }) },
} satisfies Record<string, TextStyle>;

/** A line height of 1.5 does not clip Thai and Devanagari marks. */
function createTextStyle(fontSize: number, weight: keyof typeof FONT_FAMILY): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * 1.5), ...FONT_STYLES[weight] };
}

const MIN_FONT_SIZE = 11;

export function scaleTextSize(fontSize: number, textScale: number): { fontSize: number; lineHeight: number } {
  const scaledSize = Math.max(MIN_FONT_SIZE, Math.round(fontSize * textScale));
  return { fontSize: scaledSize, lineHeight: Math.round(scaledSize * 1.5) };
}

export const TEXT_STYLES = {
  display: { ...createTextStyle(26, 'bold'), letterSpacing: -0.5 },
  title: createTextStyle(20, 'bold'),
  header: createTextStyle(17, 'bold'),
  strong: createTextStyle(15, 'bold'),
  body: createTextStyle(15, 'regular'),
  label: createTextStyle(14, 'semiBold'),
  help: createTextStyle(13, 'regular'),
  detail: createTextStyle(12, 'regular'),
  caption: createTextStyle(11, 'regular'),
  captionStrong: createTextStyle(11, 'bold'),
} satisfies Record<string, TextStyle>;
