// The state machine of one call, shared by the app and the functions. An event with no effect returns the same object.
import { clamp } from 'es-toolkit/math/clamp';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { AppError } from '../common/errors';
import {
  createParticipant,
  isCallLive,
  isCallUnanswered,
  isLeaseExpired,
  listEndpoints,
  listUserIds,
  toCallRecord,
  type CallActor,
  type CallEndpoint,
  type CallFields,
  type CallRecord,
  type Participant,
  type TerminalCallState,
} from './call';
import type { ActionRequest } from './callCallables';
import { MAX_CALL_SIZE, TRANSFER_LEASE_MS } from './callLimits';

type ReleaseCause = 'hangUp' | 'fail' | 'decline';

function updateCall(call: CallRecord, changes: Partial<CallFields>): CallRecord {
  return toCallRecord({ ...call, ...changes, revision: call.revision + 1 });
}

function updateParticipant(call: CallRecord, userId: string, changes: Partial<Participant>): CallRecord {
  const { participants } = call;
  return updateCall(call, { participants: { ...participants, [userId]: { ...participants[userId]!, ...changes } } });
}

function endLease(participant: Participant, time: number): Participant {
  if (participant.status === 'joined') return createParticipant('left', time);
  return participant.status === 'invited' ? createParticipant('missed', time) : participant;
}

export function closeCall(call: CallRecord, state: TerminalCallState, time: number): CallRecord {
  // Function instances and devices have separate clocks.
  const endedAt = Math.max(time, call.connectedAt ?? call.startedAt);
  const durationSec = Math.floor((endedAt - (call.connectedAt ?? endedAt)) / 1_000);
  const participants = mapValues(call.participants, (participant) => endLease(participant, endedAt));
  return updateCall(call, { state, endedAt, durationSec, participants });
}

function getTerminalState(call: CallRecord, cause: ReleaseCause): TerminalCallState {
  if (cause === 'decline') return 'declined';
  // One member's failure does not describe a group call that had audio.
  if (cause === 'fail' && (call.kind === 'direct' || call.connectedAt === null)) return 'failed';
  return isCallUnanswered(call) ? 'missed' : 'ended';
}

/** The last time at which a participant's presence was confirmed. */
function getLastPresenceTime(call: CallRecord): number {
  return Math.max(...listUserIds(call, 'joined', 'left').map((userId) => call.participants[userId]!.confirmedAt));
}

/** A direct call ends with either participant, and a group call with its last. */
function releaseParticipant(call: CallRecord, userId: string, cause: ReleaseCause, time: number): CallRecord {
  if (!call.busyUserIds.includes(userId)) return call;
  const participant =
    cause === 'decline' ? createParticipant('declined', time) : endLease(call.participants[userId]!, time);
  const result = updateParticipant(call, userId, participant);
  if (call.kind === 'direct') return closeCall(result, getTerminalState(call, cause), time);
  if (listUserIds(result, 'joined').length > 0) return result;
  return closeCall(result, getTerminalState(call, cause), getLastPresenceTime(result));
}

function expireParticipant(call: CallRecord, userId: string, serverTime: number): CallRecord {
  const participant = call.participants[userId]!;
  if (isLeaseExpired(participant, serverTime))
    return releaseParticipant(call, userId, 'fail', getLastPresenceTime(call));
  const isTransferExpired = serverTime >= (participant.nextEndpoint?.joinedAt ?? Infinity) + TRANSFER_LEASE_MS;
  return isTransferExpired ? updateParticipant(call, userId, { nextEndpoint: null }) : call;
}

/** The result does not depend on how late an expiry is noticed, and its duration excludes the wait for it. */
export function expireCall(call: CallRecord, serverTime: number): CallRecord {
  if (isCallUnanswered(call) && serverTime >= call.expiresAt) return closeCall(call, 'missed', call.expiresAt);
  return call.busyUserIds.reduce((result, userId) => expireParticipant(result, userId, serverTime), call);
}

/** For a user who is blocked, deleted or no longer a member. They also lose access to a live group call's document. */
export function removeParticipant(storedCall: CallRecord, userId: string, serverTime: number): CallRecord {
  const call = releaseParticipant(expireCall(storedCall, serverTime), userId, 'hangUp', serverTime);
  if (!isCallLive(call) || !call.participants[userId]) return call;
  return updateCall(call, { participants: omit(call.participants, [userId]) });
}

function addEndpoint(call: CallRecord, userId: string, endpoint: CallEndpoint, isTransfer: boolean): CallRecord {
  if (listEndpoints(call).some(({ id }) => id === endpoint.id)) return call;
  const currentEndpoint = call.participants[userId]?.endpoint;
  const participant = createParticipant('joined', endpoint.joinedAt, endpoint);
  // The device's previous departure did not reach the server.
  if (currentEndpoint?.deviceId === endpoint.deviceId) return updateParticipant(call, userId, participant);
  if (currentEndpoint && !isTransfer) return call;
  if (currentEndpoint)
    return updateParticipant(call, userId, { nextEndpoint: endpoint, confirmedAt: endpoint.joinedAt });
  if (listUserIds(call, 'joined').length >= MAX_CALL_SIZE) {
    throw new AppError('calls.errors.callFull', `callId ${call.id} has ${MAX_CALL_SIZE} joined participants`);
  }
  return updateParticipant({ ...call, state: 'connected' }, userId, participant);
}

function completeTransfer(call: CallRecord, userId: string): CallRecord {
  const { nextEndpoint: endpoint, isMuted } = call.participants[userId]!;
  return updateParticipant(call, userId, { endpoint, nextEndpoint: null, isMuted: endpoint?.startsMuted ?? isMuted });
}

function recordAudioStart(call: CallRecord, connectedAt: number | null, time: number): CallRecord {
  if (connectedAt === null || call.connectedAt !== null || call.state !== 'connected') return call;
  return updateCall(call, { connectedAt: clamp(Math.round(connectedAt), call.startedAt, time) });
}

function applyToLiveCall(call: CallRecord, request: ActionRequest, actor: CallActor, time: number): CallRecord {
  const { userId, deviceId } = actor;
  const { status, endpoint, nextEndpoint } = call.participants[userId] ?? {};
  switch (request.action) {
    case 'expire':
      return call;
    case 'ring':
      return status === 'invited' && call.state === 'calling' ? updateCall(call, { state: 'ringing' }) : call;
    case 'decline':
      return status === 'invited' ? releaseParticipant(call, userId, 'decline', time) : call;
    case 'join':
    case 'transfer': {
      const addedEndpoint = { id: request.endpointId, deviceId, revision: call.revision + 1, joinedAt: time };
      return addEndpoint(call, userId, addedEndpoint, request.action === 'transfer');
    }
    case 'confirmTransfer':
      if (!nextEndpoint || endpoint?.id !== request.endpointId) return call;
      return updateParticipant(call, userId, { nextEndpoint: { ...nextEndpoint, startsMuted: request.isMuted } });
    case 'completeTransfer':
      return nextEndpoint?.id === request.endpointId ? completeTransfer(call, userId) : call;
    case 'renew': {
      if (endpoint?.id !== request.endpointId) return call;
      const changes = { confirmedAt: time, isMuted: request.isMuted };
      return updateParticipant(recordAudioStart(call, request.connectedAt, time), userId, changes);
    }
    case 'hangUp':
    case 'fail':
      if (nextEndpoint?.id === request.endpointId) return updateParticipant(call, userId, { nextEndpoint: null });
      if (endpoint?.id !== request.endpointId) return call;
      // The user may close the old device immediately after requesting the transfer.
      if (nextEndpoint) return completeTransfer(call, userId);
      return releaseParticipant(recordAudioStart(call, request.connectedAt, time), userId, request.action, time);
  }
}

/** A departure counts from when it happened, however late it arrives. Throws an `AppError` if the call is full. */
export function applyCallAction(
  storedCall: CallRecord,
  request: ActionRequest,
  actor: CallActor,
  serverTime: number,
): CallRecord {
  const time = 'leftAt' in request ? clamp(Math.round(request.leftAt), storedCall.startedAt, serverTime) : serverTime;
  const call = expireCall(storedCall, time);
  return isCallLive(call) ? expireCall(applyToLiveCall(call, request, actor, time), serverTime) : call;
}
