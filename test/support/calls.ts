// The server's call documents, for assertions and for moving a deadline.
import { database } from './accounts';
import { Timestamp } from 'firebase-admin/firestore';
import { decodeDocument } from '../../src/utils/timestamps';

const listDocuments = async (query) => (await query.get()).docs.map(decodeDocument);

export const listCalls = (conversationId: string) =>
  listDocuments(database.collection('calls').where('conversationId', '==', conversationId));

export const listCallSignals = (callId: string) => listDocuments(database.collection(`calls/${callId}/signals`));

/** The conversation's call records, oldest first. */
export async function listCallSummaries(conversationId: string) {
  const messages = database.collection(`conversations/${conversationId}/messages`).orderBy('serverAt');
  return (await listDocuments(messages)).flatMap(({ call }) => call ?? []);
}

export async function countCallLeases(accounts: { id: string }[]) {
  const leases = await database.getAll(...accounts.map(({ id }) => database.doc(`callLeases/${id}`)));
  return leases.filter(({ exists }) => exists).length;
}

/** Moves every time of a call into the past, as if `elapsedMs` had passed. */
export async function backdateCall(callId: string, elapsedMs: number) {
  const reference = database.doc(`calls/${callId}`);
  const times = Object.entries((await reference.get()).data())
    .filter(([, value]) => value instanceof Timestamp)
    .map(([name, value]) => [name, Timestamp.fromMillis(value.toMillis() - elapsedMs)]);
  await reference.update(Object.fromEntries(times));
}
