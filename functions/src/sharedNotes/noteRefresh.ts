// Derives a note's document and versions from its updates, and compacts the updates. The commit is atomic and
// conditional on the note's document. A transaction would lock the updates, and so delay the members who are typing.
import { createHash } from 'node:crypto';
import { difference, xor } from 'es-toolkit/array';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as Y from 'yjs';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import { getAttachmentMap, isAttachmentReferenced, readNoteContent } from '../../../src/domain/sharedNote/noteDocument';
import { mergeNoteUpdates } from '../../../src/domain/sharedNote/noteMerge';
import { encodeSnapshot } from '../../../src/domain/sharedNote/noteSnapshot';
import {
  getSharedNotePath,
  getSharedVersionsPath,
  getUpdatesPath,
  MAX_VERSION_COUNT,
  SNAPSHOT_ID,
  type SharedNote,
  type SharedNoteContent,
} from '../../../src/domain/sharedNote/sharedNote';
import { updateDocumentSchema } from '../../../src/domain/sharedNote/sharedNoteSchemas';
import { decodeDocument } from '../../../src/utils/timestamps';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { retryOnConflict } from '../common/writeConflicts';

/** Each compaction makes every device download the snapshot again, so it is rare. */
const MIN_COMPACTED_UPDATE_COUNT = 60;
const MAX_MERGED_UPDATE_COUNT = 300;
const MAX_DROPPED_CLIENT_COUNT = 100;

const listObjectKeys = ({ attachments }: SharedNoteContent): string[] => attachments.map(({ objectKey }) => objectKey);

/** Resolves to whether updates remain that it did not read. */
async function mergeUpdates(noteId: string, minCompactedCount: number): Promise<boolean> {
  const noteReference = database.doc(getSharedNotePath(noteId));
  const updates = database.collection(getUpdatesPath(noteId));
  const versions = database.collection(getSharedVersionsPath(noteId));

  const noteSnapshot = await noteReference.get();
  const note = decodeDocument<SharedNote & { stateHash?: string; versionCount?: number }>(noteSnapshot);
  if (!note || note.isPurged) return false;
  // The version slots are a ring buffer, so the newest replaces the oldest.
  let versionCount = note.versionCount ?? 0;
  const getVersionId = (): string => String(versionCount % MAX_VERSION_COUNT);
  const [conversation, snapshot, lastVersion, { docs }] = await Promise.all([
    readDocument<Conversation>(`conversations/${note.conversationId}`),
    updates.doc(SNAPSHOT_ID).get(),
    versions.doc(getVersionId()).get(),
    updates.orderBy('serverUpdatedAt').limit(MAX_MERGED_UPDATE_COUNT).get(),
  ]);
  const updateSnapshots = docs.filter(({ id }) => id !== SNAPSHOT_ID);
  const merge = mergeNoteUpdates(
    [snapshot, ...updateSnapshots].flatMap((item) => updateDocumentSchema.safeParse(decodeDocument(item)).data ?? []),
    lastVersion.get('stateVector'),
  );
  const content = readNoteContent(merge.document);
  const batch = database.batch();
  const hasMoreUpdates = docs.length === MAX_MERGED_UPDATE_COUNT;
  const addedIds = difference(conversation?.memberIds ?? [], note.memberIds);
  const memberIds = difference(conversation?.memberIds ?? [], hasMoreUpdates ? addedIds : []);

  for (const {
    content: { tickAuthorIds, ...version },
    updateDocument,
    stateVector,
  } of merge.versions.slice(-MAX_VERSION_COUNT)) {
    versionCount++;
    batch.set(versions.doc(getVersionId()), {
      ...version,
      objectKeys: listObjectKeys(version),
      memberIds: note.memberIds,
      editorId: updateDocument.authorId,
      savedAt: Timestamp.fromMillis(updateDocument.serverUpdatedAt),
      stateVector,
    });
  }
  for (const { updateDocument, error } of merge.droppedUpdates)
    logger.warn(`Dropped an update of authorId ${updateDocument.authorId} to noteId ${noteId}: ${error}`);
  const isCompaction = updateSnapshots.length >= minCompactedCount || addedIds.length + merge.droppedUpdates.length > 0;
  if (isCompaction) {
    const attachments = getAttachmentMap(merge.document);
    for (const id of addedIds.length > 0 ? [...attachments.keys()] : [])
      if (!isAttachmentReferenced(content.bodyMarkdown, { id })) attachments.delete(id);
    batch.set(snapshot.ref, { update: encodeSnapshot(merge.document), serverUpdatedAt: SERVER_TIME });
    for (const { ref } of updateSnapshots) batch.delete(ref);
  }

  const stateHash = createHash('sha256')
    .update(Y.encodeSnapshot(Y.snapshot(merge.document)))
    .digest('base64');
  const hasChanged = stateHash !== note.stateHash;
  if (hasChanged || isCompaction || merge.versions.length + xor(memberIds, note.memberIds).length > 0) {
    const droppedClientIds = merge.droppedUpdates.map(({ updateDocument }) => updateDocument.clientId ?? 0);
    batch.update(
      noteReference,
      {
        memberIds,
        stateHash,
        versionCount,
        title: content.title,
        objectKeys: listObjectKeys(content),
        droppedClientIds: [...note.droppedClientIds, ...droppedClientIds].slice(-MAX_DROPPED_CLIENT_COUNT),
        editedAt: hasChanged ? SERVER_TIME : undefined,
        revision: FieldValue.increment(1),
        serverUpdatedAt: SERVER_TIME,
      },
      { lastUpdateTime: noteSnapshot.updateTime },
    );
    await batch.commit();
  }
  return hasMoreUpdates;
}

/** Safe under repeated and concurrent calls. */
export async function refreshSharedNote(noteId: string, minCompactedCount = MIN_COMPACTED_UPDATE_COUNT): Promise<void> {
  if (await retryOnConflict(() => mergeUpdates(noteId, minCompactedCount)))
    await refreshSharedNote(noteId, minCompactedCount);
}
