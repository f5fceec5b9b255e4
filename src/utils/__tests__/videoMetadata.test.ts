import fc from 'fast-check';
import { encodeIsoBox, generateLocatedMp4, LOCATION_MARKER } from '../../../test/support/generatedImages';
import { applyBytePatches, planVideoCleanup } from '../videoMetadata';

async function cleanVideo(source, chunkSize = source.length) {
  const { mime, patches } = await planVideoCleanup(
    async (offset, length) => source.subarray(offset, offset + length),
    source.length,
  );
  const bytes = Buffer.from(source);
  for (let offset = 0; offset < bytes.length; offset += chunkSize)
    applyBytePatches(bytes.subarray(offset, offset + chunkSize), offset, patches);
  return { mime, bytes };
}

test('an MP4 file loses every location and keeps its frames where they were, at any chunk size', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 600 }), async (chunkSize) => {
      const source = generateLocatedMp4();
      const { mime, bytes } = await cleanVideo(source, chunkSize);
      expect([mime, bytes.includes('GPS')]).toEqual(['video/mp4', false]);
      for (const text of ['frame1', 'frame2', 'frame3', 'codec settings'])
        expect(bytes.indexOf(text)).toBe(source.indexOf(text));
    }),
    { numRuns: 40 },
  ));

test('a live WebM recording loses its tags', async () => {
  const encodeElement = (id, payload) =>
    Buffer.concat([Buffer.from(id, 'hex'), Buffer.from([0x80 | payload.length]), Buffer.from(payload)]);
  const unsizedSegmentAndCluster = Buffer.from('18538067ff1f43b675ff', 'hex');
  const source = Buffer.concat([
    encodeElement('1a45dfa3', 'webm'),
    unsizedSegmentAndCluster,
    encodeElement('a3', 'frame1'),
    encodeElement('1254c367', LOCATION_MARKER),
  ]);
  const { mime, bytes } = await cleanVideo(source);
  expect([mime, bytes.includes('frame1'), bytes.includes('Latitude')]).toEqual(['video/webm', true, false]);
});

test('refuses a file whose metadata it cannot all find', async () => {
  const dataTrack = encodeIsoBox('trak', encodeIsoBox('mdia', encodeIsoBox('hdlr', 0, 0, 'meta')));
  await expect(cleanVideo(encodeIsoBox('moov', dataTrack, encodeIsoBox('mvex')))).rejects.toThrow('fragmented');
  await expect(cleanVideo(generateLocatedMp4().subarray(0, 200))).rejects.toThrow('truncated');
  await expect(cleanVideo(Buffer.from('RIFF....AVI LIST'))).rejects.toThrow('unknown');
});
