// Call documents and what can be read from them. Times are server milliseconds since the epoch.
import type { ConversationKind } from '../conversation/conversation';
import type { CallSummary } from '../message/message';
import { LEASE_DURATION_MS, RING_TIMEOUT_MS } from './callLimits';

export const LIVE_CALL_STATES = ['calling', 'ringing', 'connected'] as const;
export const TERMINAL_CALL_STATES = ['ended', 'missed', 'declined', 'failed'] as const;
export const PARTICIPANT_STATUSES = ['invited', 'joined', 'left', 'declined', 'missed'] as const;
/** A call's message does not have the call's id, which a participant could occupy with a message of their own. */
export const CALL_MESSAGE_ID_PREFIX = 'call_';

export type TerminalCallState = (typeof TERMINAL_CALL_STATES)[number];
export type ParticipantStatus = (typeof PARTICIPANT_STATUSES)[number];

export interface CallActor {
  userId: string;
  deviceId: string;
}

/** One device's presence in a call. A device that leaves and returns is a new endpoint. */
export interface CallEndpoint {
  id: string;
  deviceId: string;
  /** The call's revision when it was added. Of two endpoints, the later one creates the offers. */
  revision: number;
  joinedAt: number;
  /** For the target of a transfer: the old device's mute state, once that device has confirmed it. */
  startsMuted?: boolean;
}

export interface Participant {
  status: ParticipantStatus;
  /** Set while `status` is `joined`. */
  endpoint: CallEndpoint | null;
  /** The target of a transfer, until it replaces `endpoint`. */
  nextEndpoint: CallEndpoint | null;
  isMuted: boolean;
  /** When `status` was set or last renewed. The lease runs from this time. */
  confirmedAt: number;
}

export interface CallFields {
  id: string;
  conversationId: string;
  kind: ConversationKind;
  callerId: string;
  /** `null` in a group. */
  calleeId: string | null;
  /** By user id: everyone who was invited or has joined. */
  participants: Record<string, Participant>;
  /** `connected` once a second participant has joined. */
  state: (typeof LIVE_CALL_STATES)[number] | TerminalCallState;
  declineReason: 'busy' | null;
  startedAt: number;
  /** When audio first passed between two devices. */
  connectedAt: number | null;
  endedAt: number | null;
  durationSec: number;
  /** Increases with every change, so a device can order listener snapshots and callable responses. */
  revision: number;
}

/** The added fields are derived from `participants`, for queries and security rules. */
export interface CallRecord extends CallFields {
  participantIds: string[];
  /** The participants who hold a lease, and so cannot be in another call. */
  busyUserIds: string[];
  deviceIds: string[];
  /** The end of the earliest lease, or the ring timeout. */
  expiresAt: number;
}

/** How and when a device left. It is sent to the server and, over each peer connection, to the other devices. */
export interface CallDeparture {
  action: 'hangUp' | 'fail';
  leftAt: number;
}

export function isCallLive({ state }: Pick<CallFields, 'state'>): boolean {
  return LIVE_CALL_STATES.some((liveState) => liveState === state);
}

export function isCallUnanswered({ state }: CallFields): boolean {
  return state === 'calling' || state === 'ringing';
}

export function isCallExpired(call: CallRecord, serverTime: number): boolean {
  return isCallLive(call) && serverTime >= call.expiresAt;
}

export function isLeaseExpired({ confirmedAt }: Participant, serverTime: number): boolean {
  return serverTime >= confirmedAt + LEASE_DURATION_MS;
}

export function listUserIds({ participants }: CallFields, ...statuses: ParticipantStatus[]): string[] {
  return Object.keys(participants)
    .filter((userId) => statuses.includes(participants[userId]!.status))
    .sort();
}

/** Includes the targets of transfers. */
export function listEndpoints({ participants }: CallFields): (CallEndpoint & { userId: string })[] {
  return Object.entries(participants).flatMap(([userId, { endpoint, nextEndpoint }]) =>
    [endpoint, nextEndpoint].flatMap((entry) => (entry ? { ...entry, userId } : [])),
  );
}

export function createParticipant(
  status: ParticipantStatus,
  confirmedAt: number,
  endpoint: CallEndpoint | null = null,
): Participant {
  return { status, endpoint, nextEndpoint: null, isMuted: false, confirmedAt };
}

export function toCallRecord(call: CallFields): CallRecord {
  const busyUserIds = listUserIds(call, 'invited', 'joined');
  const deadlines = busyUserIds.map((userId) => call.participants[userId]!.confirmedAt + LEASE_DURATION_MS);
  if (isCallUnanswered(call)) deadlines.push(call.startedAt + RING_TIMEOUT_MS);
  return {
    ...call,
    busyUserIds,
    participantIds: listUserIds(call, ...PARTICIPANT_STATUSES),
    deviceIds: listEndpoints(call)
      .map(({ deviceId }) => deviceId)
      .sort(),
    expiresAt: call.endedAt ?? Math.min(...deadlines),
  };
}

/** Returns `null` for a live call. */
export function getCallSummary(call: CallRecord): CallSummary | null {
  if (isCallLive(call)) return null;
  const summary = { outcome: call.declineReason ?? (call.state as TerminalCallState), durationSec: call.durationSec };
  return call.kind === 'group' && call.state === 'missed'
    ? { ...summary, missedUserIds: listUserIds(call, 'missed') }
    : summary;
}
