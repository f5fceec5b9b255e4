import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { createNameAllocator } from '../entryNames';
import { createZipWriter } from '../zipArchive';

test('titles become distinct, portable file names', () => {
  const titles = ['Plan', 'plan', 'Plan (2)', '../../etc', 'CON', 'nul.txt', '...', '見積 #3: 50%?', '🎉'];
  expect(titles.map(createNameAllocator())).toEqual([
    'Plan',
    'plan (2)',
    'Plan (2) (2)',
    '_.._etc',
    'CON_',
    'nul_.txt',
    '_',
    '見積 #3_ 50%_',
    '🎉',
  ]);
});

test('a name is one path segment that fits 255 bytes with its extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const name = createNameAllocator()(title);
      expect(name).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(`${name} (65535).json`)).toBeLessThanOrEqual(255);
    }),
  );
});

test.each([0, 1, 131_071, 131_072, 131_073, 400_000])('a file of %d bytes survives compression', async (byteCount) => {
  const chunks = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk.slice()));
  const text = ''.padEnd(byteCount, 'tern 123');
  await zip.addText('notes/渋谷.md', text);
  await zip.finishArchive();
  expect(strFromU8(unzipSync(Buffer.concat(chunks))['notes/渋谷.md'])).toBe(text);
});
