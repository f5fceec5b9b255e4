// The `waveform` field of a voice message: one hexadecimal digit per bar.

const WAVEFORM_LENGTH = 32;
const MAX_LEVEL = 15;
/** Keeps a silent recording flat instead of scaling its noise up. */
const MIN_PEAK_AMPLITUDE = 0.02;

/** `decibels` are the recorder's metering values in dBFS, at equal intervals. */
export function encodeWaveform(decibels: number[]): string {
  const amplitudes = decibels.map((value) => 10 ** (value / 20));
  const peak = Math.max(MIN_PEAK_AMPLITUDE, ...amplitudes);
  const step = amplitudes.length / WAVEFORM_LENGTH;
  return Array.from({ length: WAVEFORM_LENGTH }, (_, index) => {
    const amplitude = Math.max(0, ...amplitudes.slice(Math.floor(index * step), Math.ceil((index + 1) * step)));
    return Math.round(MAX_LEVEL * Math.sqrt(amplitude / peak)).toString(16);
  }).join('');
}

/** The level of each bar, from 0 to 1. */
export function decodeWaveform(waveform = ''): number[] {
  return [...waveform.padEnd(WAVEFORM_LENGTH, '0')].map((digit) => parseInt(digit, 16) / MAX_LEVEL);
}
