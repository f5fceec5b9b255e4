import { fromByteArray, toByteArray } from 'base64-js';
import fc from 'fast-check';
import { applyEditsToDocument, getBodyText, readNoteContent } from '../noteDocument';
import { mergeNoteUpdates } from '../noteMerge';
import { createNoteDocument, createNoteReplica, decodeUpdate, encodeUpdate } from '../noteReplica';
import { decodeSnapshot, encodeSnapshot } from '../noteSnapshot';

const readBody = (document) => readNoteContent(document).bodyMarkdown;
let lastTime = 0;

/** The update with which a new client changes the note that `history` describes. */
function createUpdate(history, changeDocument, authorId = 'author') {
  const document = createNoteDocument(history.map(decodeUpdate));
  // A random id would make the corrupted bytes differ between runs.
  document.clientID = 1_000_000 + lastTime;
  let update;
  document.on('updateV2', (bytes) => (update = encodeUpdate(bytes)));
  document.transact(() => changeDocument(document));
  return { id: `update${++lastTime}`, update, authorId, clientId: document.clientID, serverUpdatedAt: lastTime };
}
const createEdit = (history, from, to, insert, authorId?) =>
  createUpdate(
    history,
    (document) => applyEditsToDocument(document, readBody(document), [{ from, to, insert }], authorId),
    authorId,
  );

const seed = createEdit([], 0, 0, '- [ ] Tent\n- [ ] 🔦 Torch');

test('two people who tick one item at once leave it ticked', () => {
  const ticks = ['ana', 'ben'].map((userId) => createEdit([seed], 3, 4, 'x', userId));
  const { bodyMarkdown, tickAuthorIds } = readNoteContent(mergeNoteUpdates([seed, ...ticks]).document);
  expect([bodyMarkdown, Object.keys(tickAuthorIds)]).toEqual(['- [x] Tent\n- [ ] 🔦 Torch', ['3']]);
});

test('the valid updates around an invalid one reach the document as one change', () => {
  const { document, applyUpdates } = createNoteReplica(createNoteDocument([decodeUpdate(seed)]));
  const firstEdit = createEdit([seed], 0, 0, 'a');
  const invalidEdit = createUpdate([seed], (target) => target.getArray('other').push([1]));
  const changes = [];
  document.on('updateV2', (change) => changes.push(change));
  const droppedUpdates = applyUpdates([firstEdit, invalidEdit, createEdit([seed, firstEdit], 1, 1, 'b')]);
  expect(droppedUpdates).toMatchObject([{ updateDocument: invalidEdit }]);
  expect(changes).toHaveLength(1);
  expect(readBody(createNoteDocument([decodeUpdate(seed), changes[0]]))).toMatch(/^ab- /);
});

test('replacing one emoji with another of the same high surrogate keeps both whole for a concurrent editor', () => {
  const edits = ['🔥', '🔑'].map((emoji) => createEdit([seed], 17, 19, emoji));
  expect(readBody(mergeNoteUpdates([seed, ...edits]).document)).toMatch(/] (🔥🔑|🔑🔥) Torch$/);
});

test.each([
  ['that is not base64', () => ({ ...createEdit([seed], 0, 0, 'a'), update: '%' })],
  ['with an embed', () => createUpdate([seed], (document) => getBodyText(document).insertEmbed(1, { image: 1 }))],
  ['with formatting', () => createUpdate([seed], (document) => getBodyText(document).format(0, 2, { bold: true }))],
  ['with another root type', () => createUpdate([seed], (document) => document.getArray('other').push([1]))],
  ['under another client’s id', () => ({ ...createEdit([seed], 0, 0, 'a'), clientId: 1 })],
  ['whose predecessor is missing', () => createEdit([seed, createEdit([seed], 0, 0, 'ab')], 1, 1, 'c')],
  ['that is oversized', () => createEdit([seed], 0, 0, 'a'.repeat(250_000))],
])('an update %s is dropped, and a later one still applies', (_, createInvalidUpdate) => {
  const invalidUpdate = createInvalidUpdate();
  const { document, droppedUpdates } = mergeNoteUpdates([seed, invalidUpdate, createEdit([seed], 0, 0, '# Trip\n')]);
  expect(droppedUpdates).toMatchObject([{ updateDocument: invalidUpdate }]);
  expect(readBody(document)).toBe('# Trip\n- [ ] Tent\n- [ ] 🔦 Torch');
});

test('a corrupted update either applies whole or changes nothing, and the snapshot stays readable', () => {
  const edit = createEdit([seed], 6, 10, 'Sleeping bag');
  fc.assert(
    fc.property(fc.nat(), fc.nat(255), (index, byte) => {
      const bytes = toByteArray(edit.update);
      bytes[index % bytes.length] = byte;
      const { document, droppedUpdates } = mergeNoteUpdates([seed, { ...edit, update: fromByteArray(bytes) }]);
      if (droppedUpdates.length > 0)
        expect(encodeSnapshot(document)).toBe(encodeSnapshot(mergeNoteUpdates([seed]).document));
      expect(readBody(createNoteDocument(decodeSnapshot(encodeSnapshot(document))))).toBe(
        readBody(document).toWellFormed(),
      );
    }),
    { numRuns: 1_000 },
  );
});

test('erasing another member’s text saves one version, and the snapshot no longer has the text', () => {
  const firstErasure = createEdit([seed], 6, 10, '', 'eraser');
  const history = [seed, firstErasure, createEdit([seed, firstErasure], 0, 6, '', 'eraser')];
  const { document, versions } = mergeNoteUpdates(history);
  expect(versions).toMatchObject([
    { content: { bodyMarkdown: '- [ ] Tent\n- [ ] 🔦 Torch' }, updateDocument: firstErasure },
  ]);
  expect(mergeNoteUpdates(history, versions[0].stateVector).versions).toEqual([]);
  expect(Buffer.concat(decodeSnapshot(encodeSnapshot(document))).includes('Tent')).toBe(false);
});
