// Writes audio samples as a mono 16-bit PCM WAV file.

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;
const MAX_AMPLITUDE = 0x7fff;

/** Mixes `channels`, which have equal lengths and samples from -1 to 1, down to one. */
export function encodeWav(channels: Float32Array[], sampleRate: number): Uint8Array<ArrayBuffer> {
  const sampleCount = channels[0]!.length;
  const bytes = new Uint8Array(HEADER_BYTES + sampleCount * SAMPLE_BYTES);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void => bytes.set(new TextEncoder().encode(tag), offset);
  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Linear PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, 8 * SAMPLE_BYTES, true);
  writeTag(36, 'data');
  view.setUint32(40, sampleCount * SAMPLE_BYTES, true);
  for (let index = 0; index < sampleCount; index++) {
    const sample = channels.reduce((sum, channel) => sum + channel[index]!, 0) / channels.length;
    view.setInt16(
      HEADER_BYTES + index * SAMPLE_BYTES,
      Math.round(Math.max(-1, Math.min(1, sample)) * MAX_AMPLITUDE),
      true,
    );
  }
  return bytes;
}
