// Sends unsynced edits to the server, with one commit in flight per favorite.
import { SERVER_TIMESTAMP, toTimestampValue } from '../../domain/common/timestampValue';
import type { CommitAttempt, FavoriteDocument, FavoriteEdit } from '../../domain/favorite/favorite';
import { getNoteLimitError } from '../../domain/favorite/favoriteRules';
import { getChangedRecords } from '../../stores/recordStore';
import type { DocumentWrite } from '../../types/backend';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { planCommit, type WriteIdentity } from './commitPlanner';
import { selectNewerDocument, type FavoriteTables } from './favoriteTables';

const RETRY_DELAY_MS = 10_000;

function toDocumentWrite({ id, updatedAt, ...fields }: FavoriteDocument): DocumentWrite {
  return {
    path: `favorites/${id}`,
    fields: { ...fields, updatedAt: toTimestampValue(updatedAt), serverUpdatedAt: SERVER_TIMESTAMP },
  };
}

export function startFavoriteSync(core: AccountCore, { documents, edits, pendingAutosaves }: FavoriteTables): void {
  const { adapters, backend, signal, userId, deviceId } = core;
  const inFlightIds = new Set<string>();
  const sendAllEdits = (): void => edits.listRecords().forEach(sendEdits);
  const scheduleRetry = createBatchedTask(sendAllEdits, RETRY_DELAY_MS, signal);
  const createIdentity = (): WriteIdentity => ({ ownerId: userId, deviceId, writeId: adapters.generateId() });

  function storeDocuments(received: FavoriteDocument[]): void {
    void documents.putRecords(received.map((item) => selectNewerDocument(item, documents.getRecord(item.id))));
  }

  function updateEdit(id: string, changes: Partial<FavoriteEdit>): Promise<boolean> {
    return edits.putRecords([{ ...edits.getRecord(id)!, ...changes }]);
  }

  function getSendableEdit(id: string): FavoriteEdit | undefined {
    const edit = edits.getRecord(id);
    if (!edit || signal.aborted || !adapters.deviceStatus.getState().isOnline || pendingAutosaves.has(id)) return;
    const { version } = edit;
    return !version.deleted && version.kind === 'note' && getNoteLimitError(version) ? undefined : edit;
  }

  function completeAttempt(id: string, attempt: CommitAttempt): void {
    const [written] = attempt.documents;
    const edit = edits.getRecord(id)!;
    // A later edit descends from the written version, unless that version became a conflicted copy.
    const baseWriteId = written.id === id ? written.writeId : edit.baseWriteId;
    storeDocuments(attempt.documents);
    if (edit.editId === attempt.editId) void edits.removeRecords([id]);
    else void updateEdit(id, { baseWriteId, attempt: undefined, isRejected: false });
  }

  /** The rules deny both a stale base and a resend after a lost acknowledgement, so only a read gives the outcome. */
  async function readBackAttempt(id: string, attempt: CommitAttempt): Promise<void> {
    const [written] = attempt.documents;
    const remote = await backend.getDocument<FavoriteDocument>(`favorites/${written.id}`);
    if (remote) storeDocuments([remote]);
    else void documents.removeRecords([written.id]);
    // Only this device can have created the conflicted copy of its own edit.
    if (remote && (written.id !== id || remote.writeLog.includes(written.writeLog.at(-1)!))) {
      return completeAttempt(id, attempt);
    }
    const isRejected = (remote?.writeId ?? null) === written.baseWriteId;
    void updateEdit(id, { attempt: undefined, isRejected });
    if (isRejected) throw new Error(`favorite ${id} was rejected with current baseWriteId ${written.baseWriteId}`);
  }

  async function sendEdit(edit: FavoriteEdit): Promise<void> {
    const { id, editId } = edit;
    const plannedDocuments = edit.attempt?.documents ?? planCommit(edit, documents.getRecord(id), createIdentity);
    if (!plannedDocuments) return void edits.removeRecords([id]);
    const attempt = edit.attempt ?? { editId, documents: plannedDocuments };
    // If the local store is full, the commit still proceeds: the server is then the only durable copy.
    await updateEdit(id, { attempt });
    if (signal.aborted) return;
    await backend.commitWrites(attempt.documents.map(toDocumentWrite)).then(
      () => completeAttempt(id, attempt),
      () => (signal.aborted ? undefined : readBackAttempt(id, attempt)),
    );
  }

  async function sendEdits({ id }: FavoriteEdit): Promise<void> {
    if (inFlightIds.has(id)) return;
    inFlightIds.add(id);
    try {
      for (let edit = getSendableEdit(id); edit; edit = getSendableEdit(id)) await sendEdit(edit);
    } catch {
      scheduleRetry();
    }
    inFlightIds.delete(id);
  }

  core.addCleanup(
    edits.subscribe((state, previousState) => getChangedRecords(state, previousState).forEach(sendEdits)),
  );
  core.addCleanup(adapters.deviceStatus.subscribe(sendAllEdits));
  documents.startSync();
  sendAllEdits();
}
