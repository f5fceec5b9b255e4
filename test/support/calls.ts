// The server's calls: requests without an app, documents for assertions, and a way to move a deadline.
import { database } from './accounts';
import { Timestamp } from 'firebase-admin/firestore';
import { decodeDocument } from '../../src/utils/timestamps';
import { applyCallRequest } from '../../functions/src/calls/callTransitions';
import { isPlainObject, mapValues, memoize } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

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

function shiftTimes(value, offsetMs: number) {
  if (value instanceof Timestamp) return Timestamp.fromMillis(value.toMillis() + offsetMs);
  return isPlainObject(value) ? mapValues(value, (field) => shiftTimes(field, offsetMs)) : value;
}

/** Moves every time of a call into the past, as if `elapsedMs` had passed. */
export function backdateCall(callId: string, elapsedMs: number) {
  const reference = database.doc(`calls/${callId}`);
  return database.runTransaction(async (transaction) => {
    const call = (await transaction.get(reference)).data();
    transaction.set(reference, { ...shiftTimes(call, -elapsedMs), revision: call.revision + 1 });
  });
}

const getEndpointId = memoize<(deviceId: string) => string>(() => randomUUID());

/** Sends `request` from a device of `account` that has no app. */
export function sendCallRequest(account: { id: string }, request, deviceIndex = 0) {
  const deviceId = `${account.id}-${deviceIndex}`;
  const defaults = { callId: randomUUID(), endpointId: getEndpointId(deviceId), connectedAt: null, isMuted: false };
  const departure = ['hangUp', 'fail'].includes(request.action) && { leftAt: Date.now() };
  return applyCallRequest({ ...defaults, ...departure, ...request }, { userId: account.id, deviceId });
}
