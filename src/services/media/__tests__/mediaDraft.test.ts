import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit/math';
import {
  encodeExif,
  encodePngChunk,
  encodeRiffChunk,
  generateBlankPng,
  generateLocatedMp4,
  generatePng,
  GRADIENT_HEIC,
} from '../../../../test/support/generatedImages';
import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { BOB, createTestServer } from '../../../../test/support/memoryServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { groupIntoRows, splitIntoGridLines } from '../../../domain/media/albums';
import { toPreviewMessage } from '../../../domain/message/messageRules';
import { stripImageMetadata } from '../../../utils/imageMetadata';
import { toInlinePreviewUri } from '../imageProcessing';

const createFile = (fileName, mime = 'image/png', bytes = generatePng()) => ({
  fileName,
  mime,
  content: new Blob([bytes]),
});

async function startOfflineDraft(canReadVideo = true) {
  const server = createTestServer();
  const conversationId = server.seedContact(BOB);
  const device = await startMemoryDevice(server);
  device.setOnline(false);
  const library = await device.client.media.loadLibrary();
  return {
    device,
    library,
    conversationId,
    draft: library.createMediaDraft(() => canReadVideo),
    storedFiles: device.adapters.fileStore.files,
  };
}

test('pictures go in albums of at most 30 before the files, and only the first has the caption and the reply', async () => {
  const { device, library, draft, conversationId, storedFiles } = await startOfflineDraft();
  const replyToMessageId = randomUUID();
  device.client.messaging.setReplyTarget(conversationId, replyToMessageId);
  draft.addFiles({
    files: [createFile('a.pdf', 'application/pdf'), ...range(31).map((index) => createFile(`${index}.png`))],
  });
  await library.removeUnreferencedFiles();
  const outcome = draft.sendEntries(conversationId, 'The `pier`');
  draft.addFiles({ files: [createFile('late.mp4', 'video/mp4', generateLocatedMp4())] });
  await draft.discardEntries();

  expect([await outcome, storedFiles.size]).toEqual([{ sentCount: 33, refusals: [] }, 33]);
  const messages = device.listUnsentMessages();
  expect(groupIntoRows(messages).map((row) => [row.length, row[0].albumSize])).toEqual([
    [30, 30],
    [2, 2],
    [1, undefined],
  ]);
  expect(messages.filter((message) => message.body || message.replyToMessageId)).toMatchObject([
    { body: 'The pier', entities: [{ type: 'code' }], replyToMessageId, attachment: { fileName: '0.png' } },
  ]);
  expect(messages[31]).toMatchObject({
    kind: 'file',
    attachment: { video: { width: 40, height: 30 }, durationMs: 65_000 },
  });
  expect([messages[31], toPreviewMessage(messages[31])].map(library.getInlinePreviewUri)).toEqual([
    expect.stringMatching(/^data:image/),
    undefined,
  ]);
  expect(await [...storedFiles].find(([path]) => path.endsWith('.mp4'))[1].text()).not.toContain('GPS');
});

test('a discarded review leaves no file and no message', async () => {
  const { device, draft, storedFiles } = await startOfflineDraft();
  draft.addFiles({ files: range(5).map((index) => createFile(`${index}.png`)) });
  await new Promise((resolve) => draft.store.subscribe(resolve));
  expect(storedFiles.size).toBeGreaterThan(0);
  await draft.discardEntries();
  await waitUntil(() => expect([storedFiles.size, device.listUnsentMessages()]).toEqual([0, []]));
});

test('refuses a huge HEIC or BMP image without decoding it, and a video while no player may exist', async () => {
  const { library, draft, conversationId } = await startOfflineDraft(false);
  const measureImage = jest.spyOn(library.device, 'measureImage');
  const heic = Buffer.from(GRADIENT_HEIC);
  const bmp = Buffer.concat([Buffer.from('BM')], 54);
  for (const offset of [0, 4]) {
    heic.writeUInt32BE(20_000, heic.indexOf('ispe') + 8 + offset);
    bmp.writeInt32LE(-9_000, 18 + offset);
  }
  draft.addFiles({
    files: [createFile('a.heic', '', heic), createFile('b.bmp', 'image/bmp', bmp), createFile('c.mp4', 'video/mp4')],
  });
  const { refusals } = await draft.sendEntries(conversationId, '');
  expect(refusals.map(({ error }) => error.reason.split('.')[2])).toEqual([
    'tooManyPixels',
    'tooManyPixels',
    'videoInCall',
  ]);
  expect(measureImage).not.toHaveBeenCalled();
});

test('finds the orientation of a still PNG or WebP image', () => {
  const exifChunk = encodePngChunk('eXIf', encodeExif(6));
  const images = [
    generatePng({ extraChunks: [exifChunk] }),
    encodeRiffChunk('RIFF', 'WEBP', encodeRiffChunk('EXIF', 'Exif\0\0', encodeExif(8))),
    generatePng({ extraChunks: [exifChunk, encodePngChunk('acTL', '')] }),
  ];
  expect(images.map((bytes) => stripImageMetadata(bytes).removedOrientation)).toEqual([6, 8, 1]);
});

test("a sender's preview is shown only if it is a small image", () => {
  const previews = [generateBlankPng(9_000).toString('base64'), `${generatePng().toString('base64')}");`, 'AAAA', ''];
  expect(previews.map(toInlinePreviewUri)).toEqual([undefined, undefined, undefined, undefined]);
});

test('a grid keeps the order, and has a single tile in a line only for three pictures', () => {
  for (const count of range(2, 31)) {
    const lines = splitIntoGridLines(range(count));
    expect([lines.flat(), lines.some((line) => line.length === 1)]).toEqual([range(count), count === 3]);
  }
});
