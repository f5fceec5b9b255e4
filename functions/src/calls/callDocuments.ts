// Stores the state machine's results. Calls, their leases and their conversation records change in one transaction.
import { mapValues } from 'es-toolkit/object';
import { isPlainObject } from 'es-toolkit/predicate';
import { Timestamp, type DocumentData, type Transaction } from 'firebase-admin/firestore';
import { CALL_MESSAGE_ID_PREFIX, getCallSummary, isCallLive, type CallRecord } from '../../../src/domain/call/call';
import { getLeaseChanges, type CallChange, type CallTransition } from '../../../src/domain/call/callAdmission';
import { callSchema } from '../../../src/domain/call/callSchema';
import { decodeDocument } from '../../../src/utils/timestamps';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { retryOnConflict } from '../common/writeConflicts';
import { createServerMessage } from '../messaging/conversationDocuments';

export interface CallReader {
  transaction: Transaction;
  /** Omits the calls that do not exist. */
  readCalls(callIds: (string | null | undefined)[]): Promise<CallRecord[]>;
}

const getLeasePath = (userId: string): string => `callLeases/${userId}`;

export async function readLeasedCallId(userId: string, transaction?: Transaction): Promise<string | undefined> {
  return (await readDocument<{ callId: string }>(getLeasePath(userId), transaction))?.callId;
}

function encodeTimes(fields: DocumentData): DocumentData {
  return mapValues(fields, (value, name) => {
    if (isPlainObject(value)) return encodeTimes(value);
    return String(name).endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value;
  });
}

async function updateConversation(transaction: Transaction, change: CallChange, sequence: number): Promise<void> {
  const { id, conversationId, callerId: senderId, kind } = change.after;
  const summary = getCallSummary(change.after);
  const conversation = database.doc(`conversations/${conversationId}`);
  // A group is deleted with its last member, before that member's call ends.
  if (summary && !(await conversation.get()).exists) return;
  if (kind === 'group' && (summary || !change.before)) {
    transaction.update(conversation, { activeCallId: summary ? null : id, serverUpdatedAt: SERVER_TIME });
  }
  if (!summary) return;
  const messageId = CALL_MESSAGE_ID_PREFIX + id;
  createServerMessage(transaction, { id: messageId, conversationId, senderId, kind: 'call', call: summary }, sequence);
}

/** Every participant writes the call, and their read locks would deadlock, so it is written with a precondition instead. */
async function storeTransition(
  transaction: Transaction,
  resolveTransition: (reader: CallReader) => Promise<CallTransition>,
): Promise<CallTransition> {
  const updateTimes = new Map<string, Timestamp | undefined>();
  async function readCall(callId: string): Promise<CallRecord[]> {
    const snapshot = await database.doc(`calls/${callId}`).get();
    updateTimes.set(callId, snapshot.updateTime);
    return snapshot.exists ? [callSchema.parse(decodeDocument(snapshot))] : [];
  }
  const transition = await resolveTransition({
    transaction,
    readCalls: async (callIds) =>
      (await Promise.all([...new Set(callIds)].map((id) => (id ? readCall(id) : [])))).flat(),
  });

  for (const [index, change] of transition.changes.entries()) {
    const { id, ...fields } = change.after;
    const reference = database.doc(`calls/${id}`);
    if (change.before) transaction.update(reference, encodeTimes(fields), { lastUpdateTime: updateTimes.get(id) });
    else transaction.create(reference, encodeTimes(fields));
    await updateConversation(transaction, change, index);
  }
  for (const [userId, callId] of getLeaseChanges(transition.changes)) {
    const lease = database.doc(getLeasePath(userId));
    if (callId) transaction.set(lease, { callId });
    else transaction.delete(lease);
  }
  return transition;
}

/** `resolveTransition` runs again after a conflict. */
export async function commitTransition(
  resolveTransition: (reader: CallReader) => Promise<CallTransition>,
): Promise<CallRecord> {
  const { call, changes } = await retryOnConflict(() =>
    database.runTransaction((transaction) => storeTransition(transaction, resolveTransition)),
  );
  // Includes an unchanged `call`, so a repeated request completes an interrupted deletion.
  const closedCalls = [...new Set([call, ...changes.map(({ after }) => after)])].filter((entry) => !isCallLive(entry));
  await Promise.all(closedCalls.map(({ id }) => database.recursiveDelete(database.collection(`calls/${id}/signals`))));
  return call;
}
