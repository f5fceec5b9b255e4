// Stores the state machine's results. A call, its leases and its conversation record change in one transaction.
import { mapValues } from 'es-toolkit/object';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { getContactLinkId } from '../../../src/domain/account/contactLinks';
import type { ContactLink } from '../../../src/domain/account/user';
import { LIVE_CALL_STATES, type CallRecord } from '../../../src/domain/call/call';
import type { CallAction, CallRequest } from '../../../src/domain/call/callCallables';
import {
  applyCallAction,
  expireCall,
  getCallSummary,
  isCallLive,
  resolveCallStart,
  type CallActor,
  type CallStartRequest,
} from '../../../src/domain/call/callStateMachine';
import { AppError } from '../../../src/domain/common/errors';
import { database, readDocument } from '../common/database';
import { createServerMessage } from '../messaging/conversationDocuments';

const MAX_EXPIRIES_PER_RUN = 500;

type Transition = ReturnType<typeof resolveCallStart>;

const getLeasePath = (userId: string): string => `callLeases/${userId}`;

function readCall(callId: string, transaction: Transaction): Promise<CallRecord | null> {
  return readDocument<CallRecord>(`calls/${callId}`, transaction);
}

async function isLinkAccepted(linkId: string, transaction: Transaction): Promise<boolean> {
  return (await readDocument<ContactLink>(`contactLinks/${linkId}`, transaction))?.state === 'accepted';
}

function buildTransition(storedCall: CallRecord, call: CallRecord): Transition {
  return { call, changedCalls: call === storedCall ? [] : [call] };
}

function writeCall(transaction: Transaction, call: CallRecord, sequence: number): void {
  const { id, ...fields } = call;
  transaction.set(
    database.doc(`calls/${id}`),
    mapValues(fields, (value, name) =>
      name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
    ),
  );
  const leases = call.participantIds.map((userId) => database.doc(getLeasePath(userId)));
  if (call.state === 'calling') leases.forEach((lease) => transaction.set(lease, { callId: id }));

  const summary = getCallSummary(call);
  if (!summary) return;
  // A call declined as busy never held the leases.
  if (summary.outcome !== 'busy') leases.forEach((lease) => transaction.delete(lease));
  const { conversationId, callerId: senderId } = call;
  // Not the call's id: a participant could send a message with that id and make this transaction fail.
  createServerMessage(
    transaction,
    { id: `call_${id}`, conversationId, senderId, kind: 'call', call: summary },
    sequence,
  );
}

function deleteSignals({ id }: CallRecord): Promise<void> {
  return database.recursiveDelete(database.collection(`calls/${id}/signals`));
}

async function commitTransition(
  resolveTransition: (transaction: Transaction) => Promise<Transition>,
): Promise<CallRecord> {
  const { call, changedCalls } = await database.runTransaction(async (transaction) => {
    const transition = await resolveTransition(transaction);
    transition.changedCalls.forEach((changedCall, index) => writeCall(transaction, changedCall, index));
    return transition;
  });
  // Includes an unchanged `call`, so a repeated request completes an interrupted deletion.
  const closedCalls = [...new Set([call, ...changedCalls])].filter((record) => !isCallLive(record));
  await Promise.all(closedCalls.map(deleteSignals));
  return call;
}

async function resolveStart(transaction: Transaction, request: CallStartRequest): Promise<Transition> {
  const { callId, userId, calleeId, deviceId } = request;
  const [storedCall, isContact, ...leases] = await Promise.all([
    readCall(callId, transaction),
    isLinkAccepted(getContactLinkId(userId, calleeId), transaction),
    ...[userId, calleeId].map((id) => readDocument<{ callId: string }>(getLeasePath(id), transaction)),
  ]);
  if (storedCall?.callerDeviceId === deviceId) return buildTransition(storedCall, storedCall);
  if (storedCall) throw new AppError('common.errors.invalidRequest', `callId ${callId} belongs to another device`);
  if (!isContact) throw new AppError('calls.errors.cannotCall', `calleeId ${calleeId} is not an accepted contact`);

  const leasedIds = new Set(leases.flatMap((lease) => lease?.callId ?? []));
  const leasedCalls = await Promise.all([...leasedIds].map((id) => readCall(id, transaction)));
  return resolveCallStart(
    request,
    leasedCalls.filter((call) => call !== null),
    Date.now(),
  );
}

async function resolveAction(
  transaction: Transaction,
  callId: string,
  action: CallAction,
  actor: CallActor,
): Promise<Transition> {
  const call = await readCall(callId, transaction);
  if (!call?.participantIds.includes(actor.userId)) {
    throw new AppError('common.errors.invalidRequest', `userId ${actor.userId} has no call with callId ${callId}`);
  }
  const isBlocked =
    (action === 'accept' || action === 'renew') && !(await isLinkAccepted(call.conversationId, transaction));
  return buildTransition(call, applyCallAction(call, isBlocked ? 'hangUp' : action, actor, Date.now()));
}

export function applyCallRequest(request: CallRequest, actor: CallActor): Promise<CallRecord> {
  return commitTransition((transaction) =>
    request.action === 'start'
      ? resolveStart(transaction, { ...request, ...actor })
      : resolveAction(transaction, request.callId, request.action, actor),
  );
}

/** Closes the live call of `userId`, if there is one, as a hang-up by its caller. */
export async function endLiveCall(userId: string): Promise<void> {
  const endedCall = await database.runTransaction(async (transaction) => {
    const lease = await readDocument<{ callId: string }>(getLeasePath(userId), transaction);
    const call = lease && (await readCall(lease.callId, transaction));
    if (!call) return null;
    const caller = { userId: call.callerId, deviceId: call.callerDeviceId };
    writeCall(transaction, applyCallAction(call, 'hangUp', caller, Date.now()), 0);
    return call;
  });
  if (endedCall) await deleteSignals(endedCall);
}

/** Closes the calls whose devices are both gone. */
export async function expireOverdueCalls(): Promise<void> {
  const overdueCalls = await database
    .collection('calls')
    .where('state', 'in', LIVE_CALL_STATES)
    .where('expiresAt', '<=', Timestamp.now())
    .limit(MAX_EXPIRIES_PER_RUN)
    .get();
  await Promise.all(
    overdueCalls.docs.map(({ id }) =>
      commitTransition(async (transaction) => {
        const call = (await readCall(id, transaction))!;
        return buildTransition(call, expireCall(call, Date.now()));
      }),
    ),
  );
}
