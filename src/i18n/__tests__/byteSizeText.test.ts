import { formatByteSize } from '../byteSizeText';
import { createTranslator } from '../translator';

test.each([
  [0, '0 B'],
  [1_023, '1,023 B'],
  [1_536, '1.5 KB'],
  [1_048_575, '1 MB'],
  [104_857_600, '100 MB'],
  [2 ** 41, '2,048 GB'],
])('formats %i bytes as %s', (bytes, expectedText) => {
  expect(formatByteSize(bytes, createTranslator().t)).toBe(expectedText);
});
