// Sends a favorite's unsynced edit to the server: the handler of its job.
import { SERVER_TIMESTAMP, toTimestampValue } from '../../domain/common/timestampValue';
import type { CommitAttempt, FavoriteDocument, FavoriteEdit } from '../../domain/favorite/favorite';
import { favoriteSchema } from '../../domain/favorite/favoriteSchema';
import type { DocumentWrite } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import type { JobStore } from '../jobs/job';
import type { SyncedTable } from '../sync/syncedTable';
import { planCommit, type WriteIdentity } from './commitPlanner';

interface EditSource {
  documents: SyncedTable<FavoriteDocument>;
  edits: JobStore<FavoriteEdit>;
  isSendable(edit: FavoriteEdit): boolean;
}

function toDocumentWrite({ id, updatedAt, ...fields }: FavoriteDocument): DocumentWrite {
  return {
    path: `favorites/${id}`,
    fields: { ...fields, updatedAt: toTimestampValue(updatedAt), serverUpdatedAt: SERVER_TIMESTAMP },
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

  /** The rules deny both a stale base and a resend after a lost acknowledgement, so only a read gives the outcome. */
  async function readOutcome({ documents: [written] }: CommitAttempt): Promise<'committed' | 'stale' | 'refused'> {
    const document = await backend.getDocument<object>(`favorites/${written.id}`);
    const remote = document && favoriteSchema.parse(document);
    if (remote) documents.storeDocuments([remote]);
    else void documents.removeRecords([written.id]);
    // Only this device can have created the conflicted copy of its own edit.
    if (remote && (written.id !== id || remote.writeLog.includes(written.writeLog.at(-1)!))) return 'committed';
    return (remote?.writeId ?? null) === written.baseWriteId ? 'refused' : 'stale';
  }

  for (let edit = getEdit(); isSendable(edit); edit = getEdit()) {
    const plannedDocuments = edit.attempt?.documents ?? planCommit(edit, documents.getRecord(id), createIdentity);
    if (!plannedDocuments) return;
    const attempt = edit.attempt ?? { editId: edit.editId, documents: plannedDocuments };
    // If the local store is full, the commit still proceeds: the server is then the only durable copy.
    await updateEdit({ attempt });
    if (signal.aborted) return;
    const outcome = await backend.commitWrites(attempt.documents.map(toDocumentWrite)).then(
      () => 'committed',
      () => readOutcome(attempt),
    );
    if (signal.aborted) return;
    const [written] = attempt.documents;
    // A later edit descends from the written version, unless that version became a conflicted copy.
    const { baseWriteId } = outcome === 'committed' && written.id === id ? { baseWriteId: written.writeId } : getEdit();
    if (outcome === 'committed') documents.storeDocuments(attempt.documents);
    if (outcome === 'committed' && getEdit().editId === attempt.editId) return edits.removeJobs([id]);
    void updateEdit({ attempt: undefined, baseWriteId, isRejected: outcome === 'refused' });
    if (outcome === 'refused') throw new Error(`favorite ${id} was refused with current baseWriteId ${baseWriteId}`);
  }
}
