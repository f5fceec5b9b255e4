// Applies other devices' updates to a note. Each is tried on a scratch document first, because Yjs can throw halfway.
import { fromByteArray, toByteArray } from 'base64-js';
import * as Y from 'yjs';
import { NOTE_TITLE_LIMIT } from '../favorite/favoriteLimits';
import { getAttachmentMap, getBodyText, getTitleText, getTodoMap } from './noteDocument';
import { decodeSnapshot } from './noteSnapshot';
import { MAX_MERGED_BODY_LENGTH, SNAPSHOT_ID, type UpdateDocument } from './sharedNote';

const MAX_ATTACHMENT_ENTRY_COUNT = 500;

export interface DroppedUpdate {
  updateDocument: UpdateDocument;
  error: unknown;
}

export interface NoteReplica {
  document: Y.Doc;
  /** Applies the valid updates in one transaction. `assertResult` can refuse more of them. */
  applyUpdates(updateDocuments: UpdateDocument[], assertResult?: (document: Y.Doc) => void): DroppedUpdate[];
}

export function createNoteDocument(updates: Uint8Array[] = []): Y.Doc {
  const document = new Y.Doc();
  [getBodyText, getTitleText, getTodoMap, getAttachmentMap].forEach((defineRoot) => defineRoot(document));
  for (const update of updates) Y.applyUpdateV2(document, update);
  return document;
}

/** A document that is built in steps. */
export interface DocumentLoader {
  /** Applies the next update. Returns false if none was left. */
  loadNextUpdate(): boolean;
  /** Applies `update` after the others: at once if none is left. */
  appendUpdate(update: Uint8Array): void;
  /** Applies the remaining updates first. */
  getDocument(): Y.Doc;
}

/** `updates` are in base64 and the second encoding. */
export function createDocumentLoader(updates: string[]): DocumentLoader {
  const document = createNoteDocument();
  const remainingUpdates = [...updates];
  function loadNextUpdate(): boolean {
    if (remainingUpdates.length === 0) return false;
    // An update that throws stays first, so that `getDocument` never returns a partial document.
    Y.applyUpdateV2(document, toByteArray(remainingUpdates[0]!));
    remainingUpdates.shift();
    return true;
  }
  return {
    loadNextUpdate,
    appendUpdate(update) {
      if (remainingUpdates.length > 0) remainingUpdates.push(fromByteArray(update));
      else Y.applyUpdateV2(document, update);
    },
    getDocument() {
      while (remainingUpdates.length > 0) loadNextUpdate();
      return document;
    },
  };
}

export function findSnapshot(updateDocuments: UpdateDocument[]): string | undefined {
  return updateDocuments.find(({ id }) => id === SNAPSHOT_ID)?.update;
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

/** Returns a member's update in the second encoding, which everything in memory uses. */
export function decodeUpdate({ update, clientId }: Pick<UpdateDocument, 'update' | 'clientId'>): Uint8Array {
  const bytes = toByteArray(update);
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

/** `initialCopy` loads the same updates that `document` was built from, and becomes the first scratch document. */
export function createNoteReplica(document: Y.Doc, initialCopy?: DocumentLoader): NoteReplica {
  /** Equal to `document` between calls. */
  let scratch = initialCopy;
  const replica: NoteReplica = { document, applyUpdates };
  const applyAll = (target: Y.Doc, updates: Uint8Array[]): void =>
    target.transact(() => updates.forEach((update) => Y.applyUpdateV2(target, update)), replica);

  function applyUpdates(updateDocuments: UpdateDocument[], assertResult?: (document: Y.Doc) => void): DroppedUpdate[] {
    const validUpdates: Uint8Array[] = [];

    function validateBatch(batch: UpdateDocument[]): DroppedUpdate[] {
      try {
        const updates = batch.flatMap((item) =>
          item.id === SNAPSHOT_ID ? decodeSnapshot(item.update, document) : [decodeUpdate(item)],
        );
        if (!scratch) {
          scratch = createDocumentLoader([]);
          [Y.encodeStateAsUpdateV2(document), ...validUpdates].forEach(scratch.appendUpdate);
        }
        const scratchDocument = scratch.getDocument();
        applyAll(scratchDocument, updates);
        assertValidDocument(scratchDocument);
        assertResult?.(scratchDocument);
        validUpdates.push(...updates);
        return [];
      } catch (error) {
        scratch = undefined;
        if (batch.length === 1) return [{ updateDocument: batch[0]!, error }];
        return batch.flatMap((updateDocument) => validateBatch([updateDocument]));
      }
    }

    const droppedUpdates = validateBatch(sortUpdates(updateDocuments));
    applyAll(document, validUpdates);
    return droppedUpdates;
  }

  document.on('updateV2', (update, origin) => {
    if (origin !== replica) scratch?.appendUpdate(update);
  });
  return replica;
}
