// The transitions of one device's part in a call. It is pure: the session derives its effects from the state.
import type { CallMediaEvent, IceServer, PeerConnectionState } from '../../types/calls';
import { getCallSummary, isCallLive, type CallDeparture, type CallRecord } from './call';
import type { ActionRequest, CallRequest, EntryRequest } from './callCallables';
import { applyCallAction, expireCall } from './callStateMachine';
import { DEFAULT_DEVICE_ID, type CallEndReason, type CallSettings } from './localCall';
import {
  holdsMicrophone,
  isTransferTarget,
  listConnectedPeers,
  listPeers,
  MEDIA_TIMEOUT_MS,
  TRANSFER_TIMEOUT_MS,
  type SessionState,
} from './sessionState';

export type SessionEvent =
  | CallMediaEvent
  | { type: 'invited' }
  | { type: 'entryRequested'; request: EntryRequest }
  | { type: 'entryRejected' }
  | { type: 'responseReceived'; request: CallRequest; call: CallRecord; iceServers: IceServer[] }
  | { type: 'callUpdated'; call: CallRecord }
  | { type: 'settingsChanged'; settings: Partial<CallSettings> }
  | { type: 'transferTargetNamed'; deviceName: string }
  | { type: 'leaveRequested' }
  /** The contact is blocked, or the user is no longer in the group. */
  | { type: 'accessLost' }
  | { type: 'audioTimedOut' }
  | { type: 'confirmationTimedOut' }
  /** A lease is due, and the server did not answer. */
  | { type: 'expiryUnconfirmed' }
  | { type: 'dismissed' };

function endSession(
  state: SessionState,
  reason: CallEndReason,
  endedAt: number,
  exitRequest: ActionRequest | null = null,
): SessionState {
  return { ...state, stage: { name: 'ended', reason, endedAt, exitRequest } };
}

/** A failure is the other side's if this device reaches the server, and they reported it or have stopped renewing. */
function getFailureReason(state: SessionState, time: number): CallEndReason {
  const { call, actor } = state;
  const staleIds = call.busyUserIds.filter((id) => time - call.participants[id]!.confirmedAt > MEDIA_TIMEOUT_MS);
  if (call.state !== 'connected' || call.kind === 'group' || staleIds.includes(actor.userId)) return 'failed';
  return staleIds.length > 0 || listConnectedPeers(state).length > 0 ? 'peerLost' : 'failed';
}

function departCall(state: SessionState, departure: CallDeparture, reason: CallEndReason, time: number): SessionState {
  const { call, actor, endpointId, audioStartedAt } = state;
  const exitRequest = { ...departure, callId: call.id, endpointId: endpointId!, connectedAt: audioStartedAt };
  // The time that the server will record.
  const endedAt = applyCallAction(call, exitRequest, actor, time).endedAt ?? time;
  return endSession(state, reason, endedAt, exitRequest);
}

function hangUpCall(state: SessionState, reason: CallEndReason, time: number): SessionState {
  // The account's other devices keep ringing: only Decline speaks for them.
  if (!holdsMicrophone(state)) return endSession(state, 'dismissed', time);
  return departCall(state, { action: 'hangUp', leftAt: time }, reason, time);
}

function failCall(state: SessionState, reason: CallEndReason, time: number): SessionState {
  const departure = { action: 'fail', leftAt: state.audioLostAt ?? time } as const;
  return departCall(state, departure, isTransferTarget(state) ? 'transferFailed' : reason, time);
}

function changeSettings(state: SessionState, settings: Partial<CallSettings>): SessionState {
  return { ...state, settings: { ...state.settings, ...settings } };
}

function markTransferReady(state: SessionState, time: number): SessionState {
  const deadline = time + TRANSFER_TIMEOUT_MS;
  return { ...state, stage: { name: 'transferring', isMuteKnown: true, isReady: true, deadline } };
}

function getReportedMute({ call, actor }: SessionState): boolean {
  const own = call.participants[actor.userId];
  return own?.nextEndpoint?.startsMuted ?? own?.isMuted ?? false;
}

/** `isEntryAnswered`: the server has processed the entry request, so a device that is not in the call was refused. */
function applyCallUpdate(
  previous: SessionState,
  update: CallRecord,
  time: number,
  isEntryAnswered = false,
): SessionState {
  const { stage, actor, endpointId } = previous;
  const call = update.id === previous.call.id && update.revision < previous.call.revision ? previous.call : update;
  const own = call.participants[actor.userId];
  let state = { ...previous, call };
  if (stage.name === 'ringing') return own?.status === 'invited' ? state : endSession(state, 'dismissed', time);

  const outcome = getCallSummary(call)?.outcome;
  if (outcome)
    return endSession(state, outcome === 'failed' ? getFailureReason(previous, time) : outcome, call.endedAt!);
  if (isTransferTarget(state) && getReportedMute(state) !== getReportedMute(previous)) {
    state = changeSettings(state, { isMuted: getReportedMute(state) });
  }
  if (own?.endpoint?.id === endpointId) {
    if (stage.name === 'joined') return state;
    return { ...state, stage: { name: 'joined', isTransferredIn: isTransferTarget(state) } };
  }
  if (own?.nextEndpoint?.id === endpointId) {
    const initialStage = { name: 'transferring', isMuteKnown: false, isReady: false } as const;
    const transfer = stage.name === 'transferring' ? stage : { ...initialStage, deadline: time + TRANSFER_TIMEOUT_MS };
    const isMuteKnown = transfer.isMuteKnown || typeof own.nextEndpoint.startsMuted === 'boolean';
    return { ...state, stage: { ...transfer, isMuteKnown } };
  }
  if (stage.name === 'entering') return isEntryAnswered ? endSession(state, 'dismissed', time) : state;
  if (own?.status !== 'joined') return endSession(state, own ? 'failed' : 'removed', time);
  return endSession(state, stage.name === 'joined' ? 'transferred' : 'transferFailed', time);
}

function startEntry(state: SessionState, request: EntryRequest): SessionState {
  const { stage } = state;
  const isMuted = request.action === 'transfer' && getReportedMute(state);
  return {
    ...changeSettings(state, { isMuted }),
    stage: { name: 'entering', request, wasRinging: stage.name === 'ringing' },
    endpointId: request.endpointId,
    iceServers: null,
    connections: {},
  };
}

function setConnection(state: SessionState, endpointId: string, value: PeerConnectionState | 'departed'): SessionState {
  return { ...state, connections: { ...state.connections, [endpointId]: value } };
}

function applyMediaEvent(state: SessionState, event: CallMediaEvent, time: number): SessionState {
  const isDirect = state.call.kind === 'direct';
  if (event.type === 'appClosing') return hangUpCall(state, 'dismissed', time);
  if (!holdsMicrophone(state)) return state;
  switch (event.type) {
    case 'microphoneReset':
      return changeSettings(state, { microphoneId: DEFAULT_DEVICE_ID, isMicrophoneReset: true });
    case 'microphoneLost':
      return failCall(state, 'failed', time);
    case 'peerStateChanged': {
      const connection = state.connections[event.endpointId];
      if (connection === 'departed' || (event.state === 'disconnected' && !connection)) return state;
      const result = setConnection(state, event.endpointId, event.state);
      const peers = listPeers(result);
      const hasFailed =
        peers.length > 0 && peers.every(({ endpointId }) => result.connections[endpointId] === 'failed');
      return hasFailed && (isDirect || isTransferTarget(state)) ? failCall(result, 'failed', time) : result;
    }
    case 'peerDeparted': {
      const result = setConnection(state, event.endpointId, 'departed');
      if (!isDirect || listPeers(result).length > 0) return result;
      // The peer may be unable to reach the server, so this device reports the same departure.
      return departCall(result, event.departure, event.departure.action === 'fail' ? 'peerLost' : 'ended', time);
    }
  }
}

function applyToActiveSession(state: SessionState, event: SessionEvent, time: number): SessionState {
  const { stage, call, actor } = state;
  switch (event.type) {
    case 'invited':
      return stage.name === 'idle' ? { ...state, stage: { name: 'ringing' } } : state;
    case 'entryRequested':
      return holdsMicrophone(state) ? state : startEntry(state, event.request);
    case 'entryRejected': {
      if (stage.name !== 'entering') return state;
      if (!stage.wasRinging) return endSession(state, 'dismissed', time);
      return applyCallUpdate(
        { ...changeSettings(state, { isMinimized: false }), stage: { name: 'ringing' } },
        call,
        time,
      );
    }
    case 'responseReceived': {
      const { request } = event;
      // Only an endpoint's own requests are answered with ICE servers.
      const isOwnRequest = 'endpointId' in request && request.endpointId === state.endpointId;
      const iceServers = isOwnRequest ? event.iceServers : state.iceServers;
      return applyCallUpdate({ ...state, iceServers }, event.call, time, isOwnRequest);
    }
    case 'callUpdated':
      return applyCallUpdate(state, event.call, time);
    case 'settingsChanged':
      return changeSettings(state, event.settings);
    case 'leaveRequested':
      if (stage.name === 'ringing') return endSession(state, 'dismissed', time, { action: 'decline', callId: call.id });
      return hangUpCall(state, 'left', time);
    case 'accessLost':
      if (call.kind === 'direct') return applyToActiveSession(state, { type: 'leaveRequested' }, time);
      return endSession(state, holdsMicrophone(state) ? 'removed' : 'dismissed', time);
    case 'confirmationTimedOut':
      return stage.name === 'transferring' ? { ...state, stage: { ...stage, isMuteKnown: true } } : state;
    case 'audioTimedOut':
      // One unreachable member does not prevent the transfer of a group call.
      if (stage.name === 'transferring' && !stage.isReady && listConnectedPeers(state).length > 0) {
        return markTransferReady(state, time);
      }
      return holdsMicrophone(state) ? failCall(state, getFailureReason(state, time), time) : state;
    case 'expiryUnconfirmed': {
      // Other members of a group may have renewed their leases unseen.
      const expiredCall = expireCall(call, time);
      return expiredCall.busyUserIds.includes(actor.userId) ? state : applyCallUpdate(state, expiredCall, time);
    }
    case 'dismissed':
    case 'transferTargetNamed':
      return state;
    default:
      return applyMediaEvent(state, event, time);
  }
}

function trackAudio(state: SessionState, time: number): SessionState {
  const { stage, call } = state;
  if ((stage.name !== 'joined' && stage.name !== 'transferring') || !isCallLive(call)) return state;
  const [peerCount, connectedCount] = [listPeers(state).length, listConnectedPeers(state).length];
  const result = {
    ...state,
    audioStartedAt: state.audioStartedAt ?? (connectedCount > 0 ? time : null),
    audioLostAt: peerCount > 0 && connectedCount === 0 ? (state.audioLostAt ?? time) : null,
  };
  const hasBecomeReady =
    stage.name === 'transferring' && stage.isMuteKnown && !stage.isReady && connectedCount === peerCount;
  return hasBecomeReady ? markTransferReady(result, time) : result;
}

export function transitionSession(state: SessionState, event: SessionEvent, serverTime: number): SessionState {
  const { stage } = state;
  if (stage.name !== 'ended') return trackAudio(applyToActiveSession(state, event, serverTime), serverTime);
  if (event.type === 'transferTargetNamed') return { ...state, stage: { ...stage, deviceName: event.deviceName } };
  const isDismissal = event.type === 'dismissed' || event.type === 'appClosing';
  return isDismissal && stage.reason !== 'dismissed' ? { ...state, stage: { ...stage, reason: 'dismissed' } } : state;
}
