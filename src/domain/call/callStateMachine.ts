// The call state machine, shared by the app and the functions. An event with no effect returns the same object.
import { getContactLinkId } from '../account/contactLinks';
import { AppError } from '../common/errors';
import type { CallSummary } from '../message/message';
import { LIVE_CALL_STATES, type CallRecord, type TerminalCallState } from './call';
import type { CallAction } from './callCallables';

export const RING_TIMEOUT_MS = 45_000;
export const LEASE_DURATION_MS = 45_000;

export interface CallActor {
  userId: string;
  deviceId: string;
}

export interface CallStartRequest extends CallActor {
  callId: string;
  calleeId: string;
}

export function isCallLive({ state }: CallRecord): boolean {
  return LIVE_CALL_STATES.some((liveState) => liveState === state);
}

export function isCallUnanswered({ state }: CallRecord): boolean {
  return state === 'calling' || state === 'ringing';
}

export function isCallOverdue(call: CallRecord, serverTime: number): boolean {
  return isCallLive(call) && serverTime >= call.expiresAt;
}

export function isDeviceInCall(call: CallRecord, deviceId: string): boolean {
  return call.callerDeviceId === deviceId || call.calleeDeviceId === deviceId;
}

/** Returns `null` for a live call. */
export function getCallSummary(call: CallRecord): CallSummary | null {
  if (isCallLive(call)) return null;
  return { outcome: call.declineReason ?? (call.state as TerminalCallState), durationSec: call.durationSec };
}

export function createCallRecord(request: CallStartRequest, serverTime: number): CallRecord {
  const expiresAt = serverTime + RING_TIMEOUT_MS;
  return {
    id: request.callId,
    conversationId: getContactLinkId(request.userId, request.calleeId),
    callerId: request.userId,
    calleeId: request.calleeId,
    participantIds: [request.userId, request.calleeId],
    callerDeviceId: request.deviceId,
    calleeDeviceId: null,
    state: 'calling',
    declineReason: null,
    startedAt: serverTime,
    connectedAt: null,
    endedAt: null,
    durationSec: 0,
    callerLeaseExpiresAt: expiresAt,
    calleeLeaseExpiresAt: expiresAt,
    expiresAt,
    revision: 0,
  };
}

function updateCall(call: CallRecord, changes: Partial<CallRecord>): CallRecord {
  const result = { ...call, ...changes, revision: call.revision + 1 };
  return { ...result, expiresAt: Math.min(result.callerLeaseExpiresAt, result.calleeLeaseExpiresAt) };
}

function closeCall(call: CallRecord, state: TerminalCallState, serverTime: number): CallRecord {
  // Function instances have separate clocks.
  const endedAt = Math.max(serverTime, call.connectedAt ?? call.startedAt);
  const durationSec = Math.floor((endedAt - (call.connectedAt ?? endedAt)) / 1_000);
  return updateCall(call, { state, endedAt, durationSec });
}

/** An overdue call ends at `expiresAt`, however late it is noticed. */
export function expireCall(call: CallRecord, serverTime: number): CallRecord {
  if (!isCallOverdue(call, serverTime)) return call;
  return closeCall(call, call.state === 'connected' ? 'failed' : 'missed', call.expiresAt);
}

function applyToUnansweredCall(call: CallRecord, action: CallAction, actor: CallActor, serverTime: number): CallRecord {
  if (actor.deviceId === call.callerDeviceId) {
    if (action === 'hangUp') return closeCall(call, 'missed', serverTime);
    if (action === 'fail') return closeCall(call, 'failed', serverTime);
  }
  if (actor.userId !== call.calleeId) return call;
  if (action === 'ring' && call.state === 'calling') return updateCall(call, { state: 'ringing' });
  if (action === 'hangUp') return closeCall(call, 'declined', serverTime);
  if (action !== 'accept') return call;
  return updateCall(call, {
    state: 'connected',
    calleeDeviceId: actor.deviceId,
    connectedAt: serverTime,
    callerLeaseExpiresAt: serverTime + LEASE_DURATION_MS,
    calleeLeaseExpiresAt: serverTime + LEASE_DURATION_MS,
  });
}

export function applyCallAction(
  call: CallRecord,
  action: CallAction,
  actor: CallActor,
  serverTime: number,
): CallRecord {
  if (isCallOverdue(call, serverTime)) return expireCall(call, serverTime);
  if (isCallUnanswered(call)) return applyToUnansweredCall(call, action, actor, serverTime);
  if (call.state !== 'connected' || !isDeviceInCall(call, actor.deviceId)) return call;
  if (action === 'hangUp') return closeCall(call, 'ended', serverTime);
  if (action === 'fail') return closeCall(call, 'failed', serverTime);
  if (action !== 'renew') return call;
  const leaseField = actor.userId === call.callerId ? 'callerLeaseExpiresAt' : 'calleeLeaseExpiresAt';
  return updateCall(call, { [leaseField]: serverTime + LEASE_DURATION_MS });
}

/**
 * `leasedCalls` are the live calls of the caller and the callee. `changedCalls` lists the records to store, in order:
 * the overdue calls, now closed, and then `call`.
 */
export function resolveCallStart(
  request: CallStartRequest,
  leasedCalls: CallRecord[],
  serverTime: number,
): { call: CallRecord; changedCalls: CallRecord[] } {
  const currentCalls = leasedCalls.map((call) => expireCall(call, serverTime));
  const findLiveCall = (userId: string): CallRecord | undefined =>
    currentCalls.find((call) => isCallLive(call) && call.participantIds.includes(userId));
  const ownCall = findLiveCall(request.userId);

  let call = createCallRecord(request, serverTime);
  if (ownCall?.callerId === request.calleeId && isCallUnanswered(ownCall)) {
    call = applyCallAction(ownCall, 'accept', request, serverTime);
  } else if (ownCall) {
    throw new AppError('calls.errors.alreadyInCall', `userId ${request.userId} has a lease for callId ${ownCall.id}`);
  } else if (findLiveCall(request.calleeId)) {
    call = { ...closeCall(call, 'declined', serverTime), declineReason: 'busy' };
  }
  return { call, changedCalls: [...currentCalls.filter((currentCall) => !isCallLive(currentCall)), call] };
}
