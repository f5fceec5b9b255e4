// The rules that span calls: an account is in one call at a time, and a conversation has one live call.
import { difference } from 'es-toolkit/array/difference';
import { getContactLinkId } from '../account/contactLinks';
import { AppError } from '../common/errors';
import { createParticipant, isCallLive, toCallRecord, type CallActor, type CallRecord } from './call';
import { isStartRequest, type CallRequest, type StartRequest } from './callCallables';
import { applyCallAction, closeCall, expireCall } from './callStateMachine';

/** `before` is absent for a new call. */
export interface CallChange {
  before?: CallRecord;
  after: CallRecord;
}

export interface CallTransition {
  call: CallRecord;
  /** To store together, in this order. */
  changes: CallChange[];
}

export function listCalleeIds(request: StartRequest): string[] {
  return request.action === 'start' ? [request.calleeId] : request.calleeIds;
}

/** A callee in `busyUserIds` is not invited, and has missed the call. */
export function createCallRecord(
  request: StartRequest,
  { userId, deviceId }: CallActor,
  serverTime: number,
  busyUserIds: string[] = [],
): CallRecord {
  const isDirect = request.action === 'start';
  const endpoint = { id: request.endpointId, deviceId, revision: 0, joinedAt: serverTime };
  const callees = listCalleeIds(request).map(
    (id) => [id, createParticipant(busyUserIds.includes(id) ? 'missed' : 'invited', serverTime)] as const,
  );
  const call = toCallRecord({
    id: request.callId,
    conversationId: isDirect ? getContactLinkId(userId, request.calleeId) : request.conversationId,
    kind: isDirect ? 'direct' : 'group',
    callerId: userId,
    calleeId: isDirect ? request.calleeId : null,
    participants: { ...Object.fromEntries(callees), [userId]: createParticipant('joined', serverTime, endpoint) },
    state: 'calling',
    declineReason: null,
    startedAt: serverTime,
    connectedAt: null,
    endedAt: null,
    durationSec: 0,
    revision: 0,
  });
  const isCalleeBusy = isDirect && busyUserIds.includes(request.calleeId);
  return isCalleeBusy ? closeCall({ ...call, declineReason: 'busy' }, 'declined', serverTime) : call;
}

function throwAlreadyInCall(userId: string, { id }: CallRecord): never {
  throw new AppError('calls.errors.alreadyInCall', `userId ${userId} has a lease for callId ${id}`);
}

function assertNoOtherLease(calls: CallRecord[], callId: string, userId: string): void {
  const leasedCall = calls.find(({ id, busyUserIds }) => id !== callId && busyUserIds.includes(userId));
  if (leasedCall) throwAlreadyInCall(userId, leasedCall);
}

function resolveStart(request: StartRequest, actor: CallActor, calls: CallRecord[], serverTime: number): CallRecord {
  const busyUserIds = calls.flatMap((call) => call.busyUserIds);
  const newCall = createCallRecord(request, actor, serverTime, busyUserIds);
  const runningCall = calls.find((call) => isCallLive(call) && call.conversationId === newCall.conversationId);
  assertNoOtherLease(calls, (runningCall ?? newCall).id, actor.userId);
  if (!runningCall) return newCall;
  if (runningCall.participants[actor.userId]?.status === 'joined') throwAlreadyInCall(actor.userId, runningCall);
  const joinRequest = { action: 'join', callId: runningCall.id, endpointId: request.endpointId } as const;
  return applyCallAction(runningCall, joinRequest, actor, serverTime);
}

/** The last of `calls` is the subject of the transition. */
export function buildTransition(storedCalls: CallRecord[], calls: CallRecord[]): CallTransition {
  const changes = calls.map((after) => ({ before: storedCalls.find(({ id }) => id === after.id), after }));
  return { call: calls.at(-1)!, changes: changes.filter(({ before, after }) => before !== after) };
}

/**
 * `storedCalls` must have the requested call, if it exists, and for a request that adds a device, the calls that the
 * actor and the callees have leased and the conversation's live call. Throws an `AppError` for a refusal.
 */
export function resolveCallRequest(
  request: CallRequest,
  actor: CallActor,
  storedCalls: CallRecord[],
  serverTime: number,
): CallTransition {
  const currentCalls = storedCalls.map((call) => expireCall(call, serverTime));
  const findCall = (calls: CallRecord[]): CallRecord | undefined => calls.find(({ id }) => id === request.callId);
  const call = isStartRequest(request)
    ? (findCall(currentCalls) ?? resolveStart(request, actor, currentCalls, serverTime))
    : applyCallAction(findCall(storedCalls)!, request, actor, serverTime);
  if (call.busyUserIds.includes(actor.userId)) assertNoOtherLease(currentCalls, call.id, actor.userId);
  return buildTransition(storedCalls, [...currentCalls.filter(({ id }) => id !== call.id), call]);
}

/** By user id: the id of the call that the user has leased, or `null` for a released lease. */
export function getLeaseChanges(changes: CallChange[]): Map<string, string | null> {
  const leases = new Map<string, string | null>();
  for (const { before, after } of changes) {
    for (const userId of difference(before?.busyUserIds ?? [], after.busyUserIds)) leases.set(userId, null);
    for (const userId of difference(after.busyUserIds, before?.busyUserIds ?? [])) leases.set(userId, after.id);
  }
  return leases;
}
