// Colors of the call screens, which are dark in both color schemes. White text reaches 4.5:1 on each fill.
import type { Gradient } from './designTokens';

export const CALL_COLORS = {
  incomingBackground: ['#0A1628', '#0D2244', '#173A6B'] as Gradient,
  /** Covers the sky gradient. */
  scrim: 'rgba(4, 18, 34, 0.66)',
  bar: 'rgba(0, 0, 0, 0.35)',
  card: '#0A1A30',
  outline: 'rgba(255, 255, 255, 0.35)',
  control: 'rgba(255, 255, 255, 0.18)',
  selectedControl: '#0D7BC5',
  accept: '#24883D',
  hangUp: '#E02424',
};
