// Applies other devices' updates to a note. Each is tried on a scratch document first, because Yjs can throw halfway.
import { fromByteArray, toByteArray } from 'base64-js';
import * as Y from 'yjs';
import { NOTE_TITLE_LIMIT } from '../favorite/favoriteLimits';
import { getAttachmentMap, getBodyText, getTitleText, getTodoMap } from './noteDocument';
import { MAX_MERGED_BODY_LENGTH, SNAPSHOT_ID, type UpdateDocument } from './sharedNote';

const MAX_ATTACHMENT_ENTRY_COUNT = 500;

export interface DroppedUpdate {
  updateDocument: UpdateDocument;
  error: unknown;
}

export interface NoteReplica {
  document: Y.Doc;
  /** Builds the scratch document now instead of in the next `applyUpdates`. */
  prepareValidation(): void;
  /** Applies the valid updates in one transaction. `assertResult` can refuse more of them. */
  applyUpdates(updateDocuments: UpdateDocument[], assertResult?: (document: Y.Doc) => void): DroppedUpdate[];
}

export function createNoteDocument(updates: Uint8Array[] = []): Y.Doc {
  const document = new Y.Doc();
  [getBodyText, getTitleText, getTodoMap, getAttachmentMap].forEach((defineRoot) => defineRoot(document));
  for (const update of updates) Y.applyUpdateV2(document, update);
  return document;
}

/** Has no deleted text, as long as no undo manager observes `document`. */
export function encodeSnapshot(document: Y.Doc): string {
  return fromByteArray(Y.encodeStateAsUpdateV2(document));
}

/** An update is written after those that it depends on, unless they are in the snapshot. */
export function sortUpdates(updateDocuments: UpdateDocument[]): UpdateDocument[] {
  const getTime = ({ id, serverUpdatedAt }: UpdateDocument): number => (id === SNAPSHOT_ID ? 0 : serverUpdatedAt);
  return [...updateDocuments].sort((left, right) => getTime(left) - getTime(right));
}

/** Members cannot write the smaller, second encoding: a few corrupted bytes of it can expand until memory runs out. */
export function encodeUpdate(update: Uint8Array): string {
  return fromByteArray(Y.convertUpdateFormatV2ToV1(update));
}

/** Returns the second encoding, which everything in memory uses. */
export function decodeUpdate({ id, update, clientId }: Omit<UpdateDocument, 'serverUpdatedAt'>): Uint8Array {
  const bytes = toByteArray(update);
  if (id === SNAPSHOT_ID) return bytes;
  if (Y.decodeUpdate(bytes).structs.some((struct) => struct.id.client !== clientId))
    throw new Error(`update has content of a client other than clientId ${clientId}`);
  return Y.convertUpdateFormatV1ToV2(bytes);
}

function assertValidDocument(document: Y.Doc): void {
  const [body, title] = [getBodyText(document), getTitleText(document)];
  if (document.store.pendingStructs || document.store.pendingDs) throw new Error('update depends on a missing one');
  if (document.share.size !== 4) throw new Error(`Expected 4 root types, received ${document.share.size}`);
  const isText = ({ deleted, content }: Y.Item): boolean => deleted || content instanceof Y.ContentString;
  if (![body, title].every((text) => Y.getTypeChildren(text).every(isText)))
    throw new Error('update embeds a value in text');
  if (
    body.length > MAX_MERGED_BODY_LENGTH ||
    title.length > 4 * NOTE_TITLE_LIMIT.maxCodeUnits ||
    getAttachmentMap(document).size > MAX_ATTACHMENT_ENTRY_COUNT
  )
    throw new Error(`The merged note exceeds a limit, with body.length ${body.length}`);
}

export function createNoteReplica(
  document: Y.Doc,
  cloneDocument = (): Y.Doc => createNoteDocument([Y.encodeStateAsUpdateV2(document)]),
): NoteReplica {
  /** Equal to `document` between calls. */
  let scratchDocument: Y.Doc | undefined;
  const prepareValidation = (): void => void (scratchDocument ??= cloneDocument());
  const replica: NoteReplica = { document, applyUpdates, prepareValidation };
  const applyAll = (target: Y.Doc, updates: Uint8Array[]): void =>
    target.transact(() => updates.forEach((update) => Y.applyUpdateV2(target, update)), replica);

  function applyUpdates(updateDocuments: UpdateDocument[], assertResult?: (document: Y.Doc) => void): DroppedUpdate[] {
    const validUpdates: Uint8Array[] = [];

    function validateBatch(batch: UpdateDocument[]): DroppedUpdate[] {
      try {
        const updates = batch.map(decodeUpdate);
        if (!scratchDocument) applyAll((scratchDocument = cloneDocument()), validUpdates);
        applyAll(scratchDocument, updates);
        assertValidDocument(scratchDocument);
        assertResult?.(scratchDocument);
        validUpdates.push(...updates);
        return [];
      } catch (error) {
        scratchDocument = undefined;
        if (batch.length === 1) return [{ updateDocument: batch[0]!, error }];
        return batch.flatMap((updateDocument) => validateBatch([updateDocument]));
      }
    }

    const droppedUpdates = validateBatch(sortUpdates(updateDocuments));
    applyAll(document, validUpdates);
    return droppedUpdates;
  }

  document.on('updateV2', (update, origin) => {
    if (scratchDocument && origin !== replica) Y.applyUpdateV2(scratchDocument, update);
  });
  return replica;
}
