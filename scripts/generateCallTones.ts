// `npx tsx scripts/generateCallTones.ts`: synthesizes assets/ringtone.wav and assets/ringback.wav.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from '../src/utils/wavEncoding';
import { PROJECT_ROOT } from './processes';

const SAMPLE_RATE = 8_000;
/** A rising A major figure, played twice. */
const RINGTONE_NOTES = [0, 1].flatMap((barIndex) =>
  [659.26, 880, 1_108.73, 1_318.51, 1_108.73].map((frequency, index) => ({
    frequency,
    startSec: barIndex + index * 0.14,
  })),
);

const sampleSine = (frequency: number, timeSec: number): number => Math.sin(2 * Math.PI * frequency * timeSec);

function sampleRingtone(timeSec: number): number {
  return RINGTONE_NOTES.reduce((amplitude, { frequency, startSec }) => {
    const ageSec = Math.max(timeSec - startSec, 0);
    const envelope = Math.min(ageSec / 0.005, 1) * Math.exp(-7 * ageSec);
    return amplitude + envelope * (0.45 * sampleSine(frequency, ageSec) + 0.1 * sampleSine(2 * frequency, ageSec));
  }, 0);
}

/** One second of 425 Hz, then silence. */
function sampleRingback(timeSec: number): number {
  const envelope = Math.max(Math.min(timeSec / 0.02, (1 - timeSec) / 0.02, 1), 0);
  return 0.2 * envelope * sampleSine(425, timeSec);
}

function renderTone(durationSec: number, sampleAmplitude: (timeSec: number) => number): Uint8Array {
  const samples = Float32Array.from({ length: durationSec * SAMPLE_RATE }, (_, index) =>
    sampleAmplitude(index / SAMPLE_RATE),
  );
  return encodeWav([samples], SAMPLE_RATE);
}

writeFileSync(path.join(PROJECT_ROOT, 'assets/ringtone.wav'), renderTone(3, sampleRingtone));
writeFileSync(path.join(PROJECT_ROOT, 'assets/ringback.wav'), renderTone(4, sampleRingback));
