// Sends a favorite's unsynced edit to the server: the handler of its job.
import { SERVER_TIMESTAMP, toTimestampValue } from '../../domain/common/timestampValue';
import type { CommitAttempt, FavoriteDocument, FavoriteEdit } from '../../domain/favorite/favorite';
import { hasSameContent, isLiveNote } from '../../domain/favorite/favoriteRules';
import { favoriteSchema } from '../../domain/favorite/favoriteSchema';
import type { DocumentWrite, QueryFilter } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import type { JobStore } from '../jobs/job';
import type { SyncedTable } from '../sync/syncedTable';
import { planCommit, type WriteIdentity } from './commitPlanner';

const MAX_COPY_COUNT = 50;

interface EditSource {
  documents: SyncedTable<FavoriteDocument>;
  edits: JobStore<FavoriteEdit>;
  isSendable(edit: FavoriteEdit): boolean;
}

function toDocumentWrite({ id, updatedAt, ...fields }: FavoriteDocument): DocumentWrite {
  // Media cleanup cannot query the fields of a list's maps.
  const objectKeys = 'attachments' in fields ? fields.attachments?.map(({ objectKey }) => objectKey) : undefined;
  return {
    path: `favorites/${id}`,
    fields: { ...fields, objectKeys, updatedAt: toTimestampValue(updatedAt), serverUpdatedAt: SERVER_TIMESTAMP },
  };
}

/** A later edit descends from the version that was sent, and from the written note only if that has the same text. */
function getNextBase(id: string, { documents: [written], version = written }: CommitAttempt): Partial<FavoriteEdit> {
  if (!isLiveNote(version) || !isLiveNote(written)) return { base: undefined, baseWriteId: written.writeId };
  return {
    base: version,
    ...(written.id === id && hasSameContent(written, version) && { baseWriteId: written.writeId }),
  };
}

/** An edit that is stored meanwhile replaces the job's payload, and the queue then runs the job again. */
export async function sendFavoriteEdit(
  { adapters, backend, userId, deviceId }: AccountCore,
  { documents, edits, isSendable }: EditSource,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const createIdentity = (): WriteIdentity => ({ ownerId: userId, deviceId, writeId: adapters.generateId() });
  const getEdit = (): FavoriteEdit => edits.getRecord(id)!.payload;
  const updateEdit = (changes: Partial<FavoriteEdit>): Promise<boolean> =>
    edits.updatePayload(id, { ...getEdit(), ...changes });

  function planAttempt(edit: FavoriteEdit): CommitAttempt | undefined {
    const remote = documents.getRecord(id);
    const isStale = remote && remote.writeId !== edit.baseWriteId;
    const copies = (isStale ? documents.listRecords() : [])
      .flatMap((document) => (isLiveNote(document) && document.conflict?.noteId === id ? document : []))
      .sort((left, right) => left.updatedAt - right.updatedAt);
    const plannedDocuments = planCommit(edit, { remote, copies, deviceId, createIdentity });
    if (plannedDocuments)
      return { editId: edit.editId, version: isStale ? edit.version : undefined, documents: plannedDocuments };
  }

  /** The rules deny both a stale base and a resend after a lost acknowledgement, so only a read gives the outcome. */
  async function readOutcome({
    documents: [written, copy],
  }: CommitAttempt): Promise<'committed' | 'stale' | 'refused'> {
    const remote = await refreshDocument(written.id);
    // Only this device can have created the conflicted copy of its own edit.
    const isNewCopy = written.id !== id && written.baseWriteId === null;
    if (remote && (isNewCopy || remote.writeLog.includes(written.writeLog.at(-1)!))) return 'committed';
    if ((remote?.writeId ?? null) !== written.baseWriteId) return 'stale';
    return copy?.baseWriteId && (await refreshDocument(copy.id))?.writeId !== copy.baseWriteId ? 'stale' : 'refused';
  }

  /** With its conflicted copies, which the listener may not have delivered yet. */
  async function refreshDocument(documentId: string): Promise<FavoriteDocument | null> {
    const document = await backend.getDocument<object>(`favorites/${documentId}`);
    const remote = document && favoriteSchema.parse(document);
    if (!remote) void documents.removeRecords([documentId]);
    else if (remote.writeId !== documents.getRecord(documentId)?.writeId) {
      const filters: QueryFilter[] = [
        ['ownerId', '==', userId],
        ['conflict.noteId', '==', documentId],
      ];
      const copies = await backend.getDocuments<object>({ path: 'favorites', filters, limit: MAX_COPY_COUNT });
      documents.storeDocuments([remote, ...copies.map(({ value }) => value)]);
    }
    return remote;
  }

  for (let edit = getEdit(); isSendable(edit); edit = getEdit()) {
    const attempt = edit.attempt ?? planAttempt(edit);
    if (!attempt) return;
    // If the local store is full, the commit still proceeds: the server is then the only durable copy.
    await updateEdit({ attempt });
    if (signal.aborted) return;
    const outcome = await backend.commitWrites(attempt.documents.map(toDocumentWrite)).then(
      () => 'committed',
      () => readOutcome(attempt),
    );
    if (signal.aborted) return;
    const changes: Partial<FavoriteEdit> = { attempt: undefined, isRejected: outcome === 'refused' };
    if (outcome === 'committed') {
      documents.storeDocuments(attempt.documents);
      if (getEdit().editId === attempt.editId) return edits.removeJobs([id]);
      Object.assign(changes, getNextBase(id, attempt));
    }
    void updateEdit(changes);
    if (outcome === 'refused')
      throw new Error(`favorite ${id} was refused with current baseWriteId ${edit.baseWriteId}`);
  }
}
