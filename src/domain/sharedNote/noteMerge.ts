// What the server derives from a note's snapshot and updates: its content, the updates to drop and the versions to save.
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { attempt } from 'es-toolkit/util/attempt';
import * as Y from 'yjs';
import { getBodyText, readNoteContent } from './noteDocument';
import { createNoteDocument, createNoteReplica, decodeUpdate, sortUpdates, type DroppedUpdate } from './noteReplica';
import { decodeSnapshot, encodeSnapshot } from './noteSnapshot';
import { MAX_SNAPSHOT_LENGTH, SNAPSHOT_ID, type SharedNoteContent, type UpdateDocument } from './sharedNote';

/** Deleting less of one's own new text is a correction, which saves no version. */
const MIN_ERASURE_LENGTH = 20;

interface VersionCandidate {
  content: SharedNoteContent;
  /** The update that erased text from `content`. */
  updateDocument: UpdateDocument;
  stateVector: Uint8Array;
}

export interface NoteMerge {
  document: Y.Doc;
  droppedUpdates: DroppedUpdate[];
  versions: VersionCandidate[];
}

/** Whether the update deletes text that was typed after the last version. `savedClocks` is that version's state. */
function erasesUnsavedText(document: Y.Doc, updateDocument: UpdateDocument, savedClocks: Map<number, number>): boolean {
  if (updateDocument.id === SNAPSHOT_ID) return false;
  const deletedRanges = Y.decodeUpdateV2(decodeUpdate(updateDocument)).ds.clients;
  if (deletedRanges.size === 0) return false;
  let erasedLength = 0;
  for (const { deleted, id, length } of Y.getTypeChildren(getBodyText(document))) {
    for (const range of deleted ? [] : (deletedRanges.get(id.client) ?? [])) {
      const start = Math.max(id.clock, range.clock, savedClocks.get(id.client) ?? 0);
      const overlapLength = Math.max(0, Math.min(id.clock + length, range.clock + range.len) - start);
      if (overlapLength > 0 && id.client !== updateDocument.clientId) return true;
      erasedLength += overlapLength;
    }
  }
  return erasedLength >= MIN_ERASURE_LENGTH;
}

/** An update can name impossible neighbors, which makes the text depend on the order in which it is applied. */
function isSnapshotEquivalent(document: Y.Doc): boolean {
  const [, restoredContent] = attempt(() =>
    readNoteContent(createNoteDocument(decodeSnapshot(encodeSnapshot(document)))),
  );
  return isEqual(restoredContent, readNoteContent(document));
}

function applyInOrder(
  updateDocuments: UpdateDocument[],
  checksEachSnapshot: boolean,
  savedStateVector?: Uint8Array,
): NoteMerge {
  const { document, applyUpdates } = createNoteReplica(createNoteDocument());
  const merge: NoteMerge = { document, droppedUpdates: [], versions: [] };
  let savedClocks = savedStateVector ? Y.decodeStateVector(savedStateVector) : new Map<number, number>();
  let maxSnapshotLength = 0;

  function assertStorable(result: Y.Doc): void {
    if (checksEachSnapshot && !isSnapshotEquivalent(result)) throw new Error('The snapshot would have other content');
    // Encoding is slow, so it starts only near the limit.
    if (2 * maxSnapshotLength > MAX_SNAPSHOT_LENGTH && encodeSnapshot(result).length > MAX_SNAPSHOT_LENGTH)
      throw new Error(`The snapshot would exceed ${MAX_SNAPSHOT_LENGTH} characters`);
  }

  for (const updateDocument of sortUpdates(updateDocuments)) {
    const [, needsVersion] = attempt(() => erasesUnsavedText(document, updateDocument, savedClocks));
    const version = needsVersion && {
      updateDocument,
      content: readNoteContent(document),
      stateVector: Y.encodeStateVector(document),
    };
    maxSnapshotLength += updateDocument.update.length;
    const droppedUpdates = applyUpdates([updateDocument], assertStorable);
    merge.droppedUpdates.push(...droppedUpdates);
    if (!version || droppedUpdates.length > 0) continue;
    merge.versions.push(version);
    savedClocks = Y.decodeStateVector(version.stateVector);
  }
  return merge;
}

/** `savedStateVector` is that of the newest version. */
export function mergeNoteUpdates(updateDocuments: UpdateDocument[], savedStateVector?: Uint8Array): NoteMerge {
  const merge = applyInOrder(updateDocuments, false, savedStateVector);
  return isSnapshotEquivalent(merge.document) ? merge : applyInOrder(updateDocuments, true, savedStateVector);
}
