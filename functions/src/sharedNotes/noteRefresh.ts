// Derives a note's document and versions from its updates, and compacts the updates, in one transaction.
import { createHash } from 'node:crypto';
import { difference, xor } from 'es-toolkit/array';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import { getAttachmentMap, isAttachmentReferenced, readNoteContent } from '../../../src/domain/sharedNote/noteDocument';
import { mergeNoteUpdates } from '../../../src/domain/sharedNote/noteMerge';
import { encodeSnapshot } from '../../../src/domain/sharedNote/noteReplica';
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

/** Each compaction makes every device download the snapshot again, so it is rare. */
export const MIN_COMPACTED_UPDATE_COUNT = 60;
const MAX_MERGED_UPDATE_COUNT = 300;
const MAX_DROPPED_CLIENT_COUNT = 100;

const listObjectKeys = ({ attachments }: SharedNoteContent): string[] => attachments.map(({ objectKey }) => objectKey);

/** Resolves to whether updates remain that it did not read. */
function mergeUpdates(noteId: string, minCompactedCount: number): Promise<boolean> {
  const noteReference = database.doc(getSharedNotePath(noteId));
  const updates = database.collection(getUpdatesPath(noteId));
  const versions = database.collection(getSharedVersionsPath(noteId));

  return database.runTransaction(async (transaction) => {
    const noteSnapshot = await transaction.get(noteReference);
    const note = decodeDocument<SharedNote & { contentHash?: string; versionCount?: number }>(noteSnapshot);
    if (!note || note.isPurged) return false;
    // Versions take their slots in turn, so the newest replaces the oldest.
    let versionCount = note.versionCount ?? 0;
    const getVersionId = (): string => String(versionCount % MAX_VERSION_COUNT);
    const [conversation, snapshot, lastVersion, { docs }] = await Promise.all([
      // Outside the transaction, which would otherwise block the chat's messages.
      readDocument<Conversation>(`conversations/${note.conversationId}`),
      transaction.get(updates.doc(SNAPSHOT_ID)),
      transaction.get(versions.doc(getVersionId())),
      transaction.get(updates.orderBy('serverUpdatedAt').limit(MAX_MERGED_UPDATE_COUNT)),
    ]);
    const updateSnapshots = docs.filter(({ id }) => id !== SNAPSHOT_ID);
    const merge = mergeNoteUpdates(
      [snapshot, ...updateSnapshots].flatMap((item) => updateDocumentSchema.safeParse(decodeDocument(item)).data ?? []),
      lastVersion.get('stateVector'),
    );
    const content = readNoteContent(merge.document);
    const hasMoreUpdates = docs.length === MAX_MERGED_UPDATE_COUNT;
    const addedIds = difference(conversation?.memberIds ?? [], note.memberIds);
    const memberIds = difference(conversation?.memberIds ?? [], hasMoreUpdates ? addedIds : []);

    for (const {
      content: { tickerIds, ...version },
      updateDocument,
      stateVector,
    } of merge.versions.slice(-MAX_VERSION_COUNT)) {
      versionCount++;
      transaction.set(versions.doc(getVersionId()), {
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
    if (updateSnapshots.length >= minCompactedCount || addedIds.length > 0 || merge.droppedUpdates.length > 0) {
      const attachments = getAttachmentMap(merge.document);
      for (const id of addedIds.length > 0 ? [...attachments.keys()] : [])
        if (!isAttachmentReferenced(content.bodyMarkdown, { id })) attachments.delete(id);
      transaction.set(snapshot.ref, { update: encodeSnapshot(merge.document), serverUpdatedAt: SERVER_TIME });
      for (const { ref } of updateSnapshots) transaction.delete(ref);
    }

    const contentHash = createHash('sha256').update(JSON.stringify(content)).digest('base64');
    const hasChanged = contentHash !== note.contentHash;
    if (hasChanged || merge.droppedUpdates.length + merge.versions.length + xor(memberIds, note.memberIds).length > 0) {
      const droppedClientIds = merge.droppedUpdates.map(({ updateDocument }) => updateDocument.clientId ?? 0);
      transaction.update(noteReference, {
        memberIds,
        contentHash,
        versionCount,
        title: content.title,
        objectKeys: listObjectKeys(content),
        droppedClientIds: [...note.droppedClientIds, ...droppedClientIds].slice(-MAX_DROPPED_CLIENT_COUNT),
        editedAt: hasChanged ? SERVER_TIME : undefined,
        revision: FieldValue.increment(1),
        serverUpdatedAt: SERVER_TIME,
      });
    }
    return hasMoreUpdates;
  });
}

/** Safe under repeated and concurrent calls. */
export async function refreshSharedNote(noteId: string, minCompactedCount = MIN_COMPACTED_UPDATE_COUNT): Promise<void> {
  if (await mergeUpdates(noteId, minCompactedCount)) await refreshSharedNote(noteId, minCompactedCount);
}
