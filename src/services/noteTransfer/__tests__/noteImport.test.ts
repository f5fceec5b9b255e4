import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit/object';
import { zipSync } from 'fflate';
import { importNotes } from '../noteImport';

const createZip = (files) => Buffer.from(zipSync(mapValues(files, (content) => new Uint8Array(Buffer.from(content)))));

/** Clears the flag that marks names as UTF-8, which macOS does not set. */
function createMacZip(files) {
  const archive = createZip(files);
  for (let offset = 0; (offset = archive.indexOf('PK\x01\x02', offset + 1)) > 0;) archive[offset + 9] &= ~8;
  return archive;
}

async function runImport(files, notes = []) {
  const { skippedFiles } = await importNotes(
    Object.entries(files).map(([fileName, content]) => ({
      fileName,
      mime: '',
      content: content.size ? content : new Blob([content]),
    })),
    {
      favorites: {
        loadFavorites: async () => undefined,
        listFavorites: () => notes.map((note) => ({ ...note, kind: 'note' })),
        createNotes: async (newNotes) => notes.push(...newNotes),
      },
      storeAttachment: async ({ content, fileName, mime }) => ({
        id: randomUUID(),
        fileName,
        text: Buffer.from(content).toString(),
        width: mime ? 1 : undefined,
      }),
      signal: new AbortController().signal,
      onProgress: () => undefined,
    },
  );
  return {
    notes,
    reasons: Object.fromEntries(skippedFiles.map(({ path, reason }) => [path, reason.split('.').at(-1)])),
  };
}

test.each([
  ['plan.md', '# Café\n\n- [ ] Milk\nend\n'],
  ['PLAN.MD', '\ufeff# Café\r\n\r\n- [ ] Milk\r\nend\r\n'],
  ['Café.TXT', '\n- [ ] Milk\rend'],
  [
    'Archive.ZIP',
    createMacZip({
      'Notes/': '',
      'Notes/Cafe\u0301.txt': '- [ ] Milk\nend',
      'Notes/.DS_Store': '\0',
      '__MACOSX/Notes/._Cafe\u0301.txt': '\0',
    }),
  ],
])('%s imports as the same note', async (fileName, content) => {
  expect(await runImport({ [fileName]: content })).toEqual({
    notes: [{ title: 'Café', bodyMarkdown: '- [ ] Milk\nend', attachments: [] }],
    reasons: {},
  });
});

test('linked files become attachments, and a second import adds nothing', async () => {
  const files = {
    'notes.zip': createZip({
      'a/Soup.md':
        '![pot](../img/my%20pot%20(1).png "Pot")\n![[b.JPG|300]]\n[card](<card one.pdf>) [next](Other.md) ![](https://example.com/c.png) ![](lost.png)',
      'img/my pot (1).png': 'pot',
      'deep/b.jpg': 'b',
      'a/card one.pdf': 'card',
      'unused.png': '',
    }),
  };
  const { notes, reasons } = await runImport(files);
  expect(notes[0].attachments.map(({ text }) => text)).toEqual(['pot', 'b', 'card']);
  expect(notes[0].bodyMarkdown.replace(/attachment:[\w-]+/g, 'ID')).toBe(
    '![my pot (1).png](ID)\n![b.jpg](ID)\n[card one.pdf](ID) [next](Other.md) ![](https://example.com/c.png) ![](lost.png)',
  );
  expect(reasons).toEqual({ 'lost.png': 'missingImage', 'unused.png': 'notNote' });
  expect((await runImport(files, notes)).reasons).toEqual({ 'a/Soup.md': 'duplicateNote', 'unused.png': 'notNote' });
});

test("Google Keep's lists, labels, pins, dates and images are kept", async () => {
  const { notes, reasons } = await runImport({
    'takeout.zip': createZip({
      'Takeout/archive_browser.html': '',
      'Takeout/Keep/Labels.txt': 'To buy',
      'Takeout/Keep/Shop.html': '',
      'Takeout/Keep/1.jpg': 'photo',
      'Takeout/Keep/Shop.json': JSON.stringify({
        title: 'Shop',
        listContent: [
          { text: '*oat* milk', isChecked: true },
          { text: 'Eggs', isChecked: false },
        ],
        attachments: [{ filePath: '1.jpeg', mimetype: 'image/jpeg' }],
        labels: [{ name: 'To buy' }],
        isPinned: true,
        isTrashed: false,
        userEditedTimestampUsec: 1_700_000_000_000_000,
      }),
      'Takeout/Keep/Old.json': '{"title":"Old","textContent":"x","isTrashed":true}',
    }),
  });
  const bodyMarkdown = `- [x] \\*oat\\* milk\n- [ ] Eggs\n![1.jpg](attachment:${notes[0].attachments[0].id})\n#To-buy`;
  expect(notes).toMatchObject([{ title: 'Shop', bodyMarkdown, isPinned: true, updatedAt: 1_700_000_000_000 }]);
  expect(reasons).toEqual({ 'Takeout/Keep/Old.json': 'inKeepTrash' });
});

test('each skipped file is named with its cause, and the others are imported', async () => {
  const { notes, reasons } = await runImport({
    'latin1.txt': Buffer.from('café', 'latin1'),
    'utf16.txt': Buffer.from('plain', 'utf16le'),
    'long.md': 'a'.repeat(20_001),
    'limit.md': '👩🏽'.repeat(20_000),
    'empty.md': ' \n',
    'other.json': '{"title":"Not a note"}',
    'cut.json': '{"textContent":',
    'letter.docx': 'PK',
    'broken.zip': 'PK',
    'huge.zip': { size: 101 * 1_048_576 },
  });
  expect(notes.map(({ title }) => title)).toEqual(['limit']);
  expect(reasons).toEqual({
    'latin1.txt': 'notUtf8',
    'utf16.txt': 'notUtf8',
    'long.md': 'bodyTooLong',
    'empty.md': 'emptyFile',
    'other.json': 'notKeepNote',
    'cut.json': 'damagedFile',
    'letter.docx': 'notNote',
    'broken.zip': 'damagedFile',
    'huge.zip': 'fileTooLarge',
  });
});
