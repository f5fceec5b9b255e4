import fc from 'fast-check';
import * as Y from 'yjs';
import { getBodyText, getTodoMap } from '../noteDocument';
import { createDocumentLoader, createNoteDocument, createNoteReplica, encodeUpdate } from '../noteReplica';
import { decodeSnapshot, encodeSnapshot, splitSnapshot } from '../noteSnapshot';

const syncDocument = (target, source) => Y.applyUpdateV2(target, Y.encodeStateAsUpdateV2(source));
const readState = (document) => [getBodyText(document).toString(), getTodoMap(document).toJSON()];

const OPERATIONS = [
  (body, value) => body.insert(value % (body.length + 1), `<${value}>`),
  (body, value) => body.insert(body.length, `${value}`),
  (body, value) => body.length > 2 && body.delete(value % (body.length - 2), 3),
  (body, value) => getTodoMap(body.doc).set(`${value % 2}`, value),
  // No device writes a nested type, but validation accepts one.
  (body, value) => getTodoMap(body.doc).set(`${value % 2}`, new Y.Map()),
  (body, value) =>
    getTodoMap(body.doc)
      .get(`${value % 2}`)
      ?.set?.('key', value),
  (body, value, documents) => syncDocument(body.doc, documents[value % documents.length]),
];

test('each prefix of a snapshot is a valid document, and the whole updates a new or a stale device', () => {
  const step = fc.tuple(fc.nat(2), fc.constantFrom(...OPERATIONS), fc.nat(99));
  fc.assert(
    fc.property(fc.array(step, { size: 'max', maxLength: 80 }), fc.integer({ min: 1, max: 9 }), (steps, partSize) => {
      const documents = [7, 4_000_000_000, 3].map((clientID) => Object.assign(createNoteDocument(), { clientID }));
      for (const [index, applyOperation, value] of steps)
        applyOperation(getBodyText(documents[index]), value, documents);
      const mergedDocument = createNoteDocument(documents.map((document) => Y.encodeStateAsUpdateV2(document)));
      expect(splitSnapshot(encodeSnapshot(mergedDocument, partSize), mergedDocument)).toHaveLength(1);
      for (const document of [createNoteDocument(), ...documents]) {
        for (const part of decodeSnapshot(encodeSnapshot(mergedDocument, partSize), document)) {
          Y.applyUpdateV2(document, part);
          if (document.store.pendingStructs || document.store.pendingDs) return false;
        }
        expect(readState(document)).toEqual(readState(mergedDocument));
        expect(Y.equalSnapshots(Y.snapshot(document), Y.snapshot(mergedDocument))).toBe(true);
      }
    }),
    { numRuns: 200 },
  );
});

test.each([0, 1, Infinity])(
  'an update that depends on a local edit applies after %d steps of the copy',
  (stepCount) => {
    const peerDocument = createNoteDocument();
    for (const text of ['c', 'b', 'a']) getBodyText(peerDocument).insert(0, text);
    const updates = splitSnapshot(encodeSnapshot(peerDocument, 1));
    const copy = createDocumentLoader(updates);
    for (let index = 0; index < stepCount && copy.loadNextUpdate();) index++;
    const { document, applyUpdates } = createNoteReplica(createDocumentLoader(updates).getDocument(), copy);
    getBodyText(document).insert(0, '13');
    syncDocument(peerDocument, document);
    let update;
    peerDocument.on('updateV2', (bytes) => (update = encodeUpdate(bytes)));
    getBodyText(peerDocument).insert(1, '2');
    expect(applyUpdates([{ id: 'update', update, clientId: peerDocument.clientID, serverUpdatedAt: 1 }])).toEqual([]);
    expect(getBodyText(document).toString()).toBe('123abc');
  },
);
