// Authorizes call requests, and reads what the state machine needs for them.
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getContactLinkId } from '../../../src/domain/account/contactLinks';
import type { ContactLink } from '../../../src/domain/account/user';
import {
  listEndpoints,
  LIVE_CALL_STATES,
  TERMINAL_CALL_STATES,
  type CallActor,
  type CallRecord,
} from '../../../src/domain/call/call';
import {
  buildTransition,
  listCalleeIds,
  resolveCallRequest,
  type CallTransition,
} from '../../../src/domain/call/callAdmission';
import {
  isStartRequest,
  type ActionRequest,
  type CallRequest,
  type StartRequest,
} from '../../../src/domain/call/callCallables';
import { applyCallAction, expireCall, removeParticipant } from '../../../src/domain/call/callStateMachine';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import { database, readDocument } from '../common/database';
import { commitTransition, readLeasedCallId, type CallReader } from './callDocuments';

const MAX_EXPIRIES_PER_RUN = 500;
const PURGE_BATCH_SIZE = 200;

async function readLinkState({ transaction }: CallReader, linkId: string): Promise<ContactLink['state'] | undefined> {
  return (await readDocument<ContactLink>(`contactLinks/${linkId}`, transaction))?.state;
}

/** Resolves to the request without the members who must not ring, and to the group's live call. */
async function authorizeStart(
  reader: CallReader,
  request: StartRequest,
  userId: string,
): Promise<{ allowedRequest: StartRequest; activeCallId?: string | null }> {
  const calleeIds = listCalleeIds(request);
  const linkStates = await Promise.all(calleeIds.map((id) => readLinkState(reader, getContactLinkId(userId, id))));
  if (request.action === 'start') {
    if (linkStates[0] === 'accepted') return { allowedRequest: request };
    throw new AppError('calls.errors.cannotCall', `calleeId ${request.calleeId} is not an accepted contact`);
  }
  const group = await readDocument<Conversation>(`conversations/${request.conversationId}`, reader.transaction);
  if (!group?.memberIds.includes(userId)) {
    throw new AppError(
      'groups.errors.notMember',
      `userId ${userId} is not in conversationId ${request.conversationId}`,
    );
  }
  const allowedIds = calleeIds.filter((id, index) => group.memberIds.includes(id) && linkStates[index] !== 'blocked');
  return { allowedRequest: { ...request, calleeIds: allowedIds }, activeCallId: group.activeCallId };
}

async function resolveStart(reader: CallReader, request: StartRequest, actor: CallActor): Promise<CallTransition> {
  const [{ allowedRequest, activeCallId }, ...leasedIds] = await Promise.all([
    authorizeStart(reader, request, actor.userId),
    ...[actor.userId, ...listCalleeIds(request)].map((userId) => readLeasedCallId(userId, reader.transaction)),
  ]);
  const calls = await reader.readCalls([request.callId, activeCallId, ...leasedIds]);
  if (calls.some(({ id, callerId }) => id === request.callId && callerId !== actor.userId)) {
    throw new AppError('common.errors.invalidRequest', `callId ${request.callId} belongs to another user`);
  }
  return resolveCallRequest(allowedRequest, actor, calls, Date.now());
}

async function canTakePart(reader: CallReader, call: CallRecord, userId: string): Promise<boolean> {
  const { kind, conversationId, participantIds } = call;
  if (kind === 'direct') {
    return participantIds.includes(userId) && (await readLinkState(reader, conversationId)) === 'accepted';
  }
  return (await readDocument(`conversations/${conversationId}/members/${userId}`, reader.transaction)) !== null;
}

async function resolveAction(reader: CallReader, request: ActionRequest, actor: CallActor): Promise<CallTransition> {
  const { action, callId } = request;
  const { userId } = actor;
  const isEntry = action === 'join' || action === 'transfer';
  const [[call], leasedId] = await Promise.all([
    reader.readCalls([callId]),
    isEntry ? readLeasedCallId(userId, reader.transaction) : undefined,
  ]);
  const isParticipant = call?.participantIds.includes(userId);
  const needsCheck = isEntry || action === 'renew' || !isParticipant;
  const isAllowed = call && (!needsCheck || (await canTakePart(reader, call, userId)));
  if (!call || !(isAllowed || isParticipant)) {
    throw new AppError('common.errors.invalidRequest', `userId ${userId} has no call with callId ${callId}`);
  }
  if (!isAllowed) return buildTransition([call], [removeParticipant(call, userId, Date.now())]);
  const otherCalls = leasedId === callId ? [] : await reader.readCalls([leasedId]);
  return resolveCallRequest(request, actor, [...otherCalls, call], Date.now());
}

export function applyCallRequest(request: CallRequest, actor: CallActor): Promise<CallRecord> {
  return commitTransition((reader) =>
    isStartRequest(request) ? resolveStart(reader, request, actor) : resolveAction(reader, request, actor),
  );
}

function changeCall(callId: string, getResult: (call: CallRecord) => CallRecord): Promise<CallRecord> {
  return commitTransition(async ({ readCalls }) => {
    const calls = await readCalls([callId]);
    return buildTransition(calls, calls.map(getResult));
  });
}

/** For a member who has left the group or was removed from it. */
export async function removeFromCall(callId: string, userId: string): Promise<void> {
  await changeCall(callId, (call) => removeParticipant(call, userId, Date.now()));
}

export async function removeFromLeasedCall(userId: string): Promise<void> {
  const callId = await readLeasedCallId(userId);
  if (callId) await removeFromCall(callId, userId);
}

/** For a revoked device, whose own request would be refused. */
export async function hangUpDevice(actor: CallActor): Promise<void> {
  const callId = await readLeasedCallId(actor.userId);
  if (!callId) return;
  await changeCall(callId, (call) => {
    const endpointId = listEndpoints(call).find(({ deviceId }) => deviceId === actor.deviceId)?.id;
    if (!endpointId) return call;
    const leftAt = Date.now();
    return applyCallAction(call, { action: 'hangUp', callId, endpointId, leftAt, connectedAt: null }, actor, leftAt);
  });
}

/** Deletes the finished calls of `userId`. A group call stays, without that user, for its other participants. */
export async function purgeFinishedCalls(userId: string): Promise<void> {
  const query = database
    .collection('calls')
    .where('participantIds', 'array-contains', userId)
    .where('state', 'in', TERMINAL_CALL_STATES)
    .select('kind', 'participantIds')
    .limit(PURGE_BATCH_SIZE);
  const { docs } = await query.get();
  if (docs.length === 0) return;
  const removal = { participantIds: FieldValue.arrayRemove(userId), [`participants.${userId}`]: FieldValue.delete() };
  const batch = database.batch();
  for (const call of docs) {
    if (call.get('kind') === 'group' && call.get('participantIds').length > 1) batch.update(call.ref, removal);
    else batch.delete(call.ref);
  }
  await batch.commit();
  await purgeFinishedCalls(userId);
}

/** Ends the expired leases of calls that have no device left to report them. */
export async function releaseExpiredLeases(): Promise<void> {
  const expiredCalls = await database
    .collection('calls')
    .where('state', 'in', LIVE_CALL_STATES)
    .where('expiresAt', '<=', Timestamp.now())
    .limit(MAX_EXPIRIES_PER_RUN)
    .get();
  await Promise.all(expiredCalls.docs.map(({ id }) => changeCall(id, (call) => expireCall(call, Date.now()))));
}
