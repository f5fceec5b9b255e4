import { encodeWav } from '../wavEncoding';
import { decodeWaveform, encodeWaveform } from '../waveform';

test('encodeWav writes a PCM header, mixes the channels and clips', () => {
  const bytes = Buffer.from(encodeWav([Float32Array.of(1, -3, 0.5), Float32Array.of(1, -3, -0.5)], 16_000));
  expect(bytes.toString('hex', 0, 44)).toBe(
    '524946462a00000057415645666d74201000000001000100803e0000007d0000020010006461746106000000',
  );
  expect([44, 46, 48].map((offset) => bytes.readInt16LE(offset))).toEqual([32_767, -32_767, 0]);
});

test('a waveform has 32 bars for any number of metering values', () => {
  expect(encodeWaveform([])).toBe('0'.repeat(32));
  expect(encodeWaveform([-160, -10])).toBe('0'.repeat(16) + 'f'.repeat(16));
  expect(encodeWaveform([...Array(2_999).fill(-Infinity), -10])).toBe(`${'0'.repeat(31)}f`);
  expect(decodeWaveform('f')).toEqual([1, ...Array(31).fill(0)]);
});
