// `npx tsx scripts/generateCallTones.ts`: synthesizes assets/ringtone.wav and assets/ringback.wav.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './processes';

const SAMPLE_RATE = 8_000;
const HEADER_BYTES = 44;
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

/** Mono 16-bit PCM. */
function encodeWave(durationSec: number, sampleAmplitude: (timeSec: number) => number): Buffer {
  const sampleCount = durationSec * SAMPLE_RATE;
  const buffer = Buffer.alloc(HEADER_BYTES + sampleCount * 2);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size.
  buffer.writeUInt16LE(1, 20); // PCM.
  buffer.writeUInt16LE(1, 22); // Channel count.
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second.
  buffer.writeUInt16LE(2, 32); // Bytes per frame.
  buffer.writeUInt16LE(16, 34); // Bits per sample.
  buffer.write('data', 36);
  buffer.writeUInt32LE(sampleCount * 2, 40);
  for (let index = 0; index < sampleCount; index++) {
    buffer.writeInt16LE(Math.round(sampleAmplitude(index / SAMPLE_RATE) * 32_767), HEADER_BYTES + index * 2);
  }
  return buffer;
}

writeFileSync(path.join(PROJECT_ROOT, 'assets/ringtone.wav'), encodeWave(3, sampleRingtone));
writeFileSync(path.join(PROJECT_ROOT, 'assets/ringback.wav'), encodeWave(4, sampleRingback));
