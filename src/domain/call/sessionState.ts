// The states of one device's part in a call, and the values that follow from them.
import type { CallPeer, IceServer, PeerConnectionState } from '../../types/calls';
import { isCallUnanswered, listEndpoints, listUserIds, type CallActor, type CallRecord } from './call';
import { isStartRequest, type ActionRequest, type EntryRequest } from './callCallables';
import {
  DEFAULT_DEVICE_ID,
  type CallPhase,
  type CallSettings,
  type CallSubject,
  type LocalCall,
  type ParticipantView,
} from './localCall';

export const MEDIA_TIMEOUT_MS = 20_000;
export const TRANSFER_TIMEOUT_MS = 10_000;
/** After this, the old device counts as unreachable, and a transfer uses the mute state that it last reported. */
export const CONFIRMATION_TIMEOUT_MS = 2_000;

export type SessionStage =
  | { name: 'idle' }
  | { name: 'ringing' }
  /** The microphone is open, and the server has not answered `request`. */
  | { name: 'entering'; request: EntryRequest; wasRinging: boolean }
  /** The call is still on another device. `isReady`: this one has audio and the mute state, and can replace it. */
  | { name: 'transferring'; isMuteKnown: boolean; isReady: boolean; deadline: number }
  | { name: 'joined'; isTransferredIn: boolean }
  /** `exitRequest` is what the server must still be sent. */
  | ({ name: 'ended'; exitRequest: ActionRequest | null } & NonNullable<LocalCall['end']>);

export interface SessionState {
  stage: SessionStage;
  actor: CallActor;
  /** The newest known version. Until a start is answered, it is the record that the server is expected to create. */
  call: CallRecord;
  /** New for each attempt to enter. */
  endpointId: string | null;
  iceServers: IceServer[] | null;
  /** By endpoint id. A peer that has never connected has no entry. */
  connections: Record<string, PeerConnectionState | 'departed'>;
  /** When this device first had audio. */
  audioStartedAt: number | null;
  /** Since when this device has had peers and audio from none. */
  audioLostAt: number | null;
  settings: CallSettings;
}

export function createSessionState(actor: CallActor, call: CallRecord, microphoneId: string): SessionState {
  return {
    stage: { name: 'idle' },
    actor,
    call,
    endpointId: null,
    iceServers: null,
    connections: {},
    audioStartedAt: null,
    audioLostAt: null,
    settings: {
      isMuted: false,
      isMinimized: false,
      outputId: DEFAULT_DEVICE_ID,
      microphoneId,
      isMicrophoneReset: false,
    },
  };
}

export function holdsMicrophone({ stage: { name } }: SessionState): boolean {
  return name === 'entering' || name === 'transferring' || name === 'joined';
}

export function isTransferTarget({ stage }: SessionState): boolean {
  return stage.name === 'transferring' || (stage.name === 'entering' && stage.request.action === 'transfer');
}

/** The target of a transfer sends nothing until it has confirmed that the user was not muted. */
export function isMicrophoneMuted(state: SessionState): boolean {
  const { stage, settings } = state;
  return settings.isMuted || (stage.name === 'transferring' ? !stage.isMuteKnown : isTransferTarget(state));
}

/** Whether the session is active and the server has its call. */
export function isFollowingCall(state: SessionState): boolean {
  const { stage } = state;
  return stage.name === 'entering'
    ? !isStartRequest(stage.request)
    : stage.name === 'ringing' || holdsMicrophone(state);
}

/** A device that is not admitted yet will be later than every listed endpoint, so it can offer at once. */
export function listPeers({ call, actor, endpointId, connections }: SessionState): CallPeer[] {
  const endpoints = listEndpoints(call);
  const ownRevision = endpoints.find(({ id }) => id === endpointId)?.revision ?? Infinity;
  return endpoints
    .filter(({ id, userId }) => userId !== actor.userId && connections[id] !== 'departed')
    .map(({ id, userId, deviceId, revision }) => ({
      endpointId: id,
      userId,
      deviceId,
      isOfferer: ownRevision > revision,
    }));
}

export function listConnectedPeers(state: SessionState): CallPeer[] {
  return listPeers(state).filter(({ endpointId }) => state.connections[endpointId] === 'connected');
}

/** When the session stops waiting for audio. */
export function getAudioDeadline(state: SessionState): number | null {
  const { stage, call, audioStartedAt, audioLostAt } = state;
  if (stage.name === 'transferring') return stage.deadline;
  if (stage.name !== 'joined' || audioLostAt === null) return null;
  // In a group, only an initial join times out. Later, the only lost peers may be those whose apps were killed.
  const isInitialJoin = audioStartedAt === null && listPeers(state).every(({ isOfferer }) => isOfferer);
  return call.kind === 'direct' || isInitialJoin ? audioLostAt + MEDIA_TIMEOUT_MS : null;
}

function getAudioPhase({ connections }: SessionState, peers: CallPeer[]): ParticipantView['phase'] {
  const states = peers.map(({ endpointId }) => connections[endpointId]);
  if (states.includes('connected')) return 'connected';
  return states.includes('disconnected') ? 'reconnecting' : 'connecting';
}

export function getCallPhase(state: SessionState): CallPhase {
  const { stage, call, actor } = state;
  if (stage.name === 'ringing') return 'incoming';
  if (!holdsMicrophone(state)) return 'ended';
  if (isCallUnanswered(call) && call.callerId === actor.userId) return call.state === 'ringing' ? 'ringing' : 'calling';
  const peers = listPeers(state);
  return peers.length === 0 && stage.name === 'joined' ? 'waiting' : getAudioPhase(state, peers);
}

function listParticipantViews(state: SessionState): ParticipantView[] {
  const { call, actor, settings } = state;
  const allPeers = listPeers(state);
  const otherViews = listUserIds(call, 'joined', 'invited').flatMap((userId): ParticipantView[] => {
    const { status, isMuted } = call.participants[userId]!;
    const peers = allPeers.filter((peer) => peer.userId === userId);
    if (status === 'invited' && userId !== actor.userId) return [{ userId, phase: 'ringing', isMuted }];
    return peers.length > 0 ? [{ userId, phase: getAudioPhase(state, peers), isMuted }] : [];
  });
  return [{ userId: actor.userId, phase: 'connected', isMuted: settings.isMuted }, ...otherViews];
}

/** Returns `null` if the session has nothing to show. */
export function toLocalCall(state: SessionState, subject: CallSubject): LocalCall | null {
  const { stage, call, settings, audioStartedAt } = state;
  if (stage.name === 'idle' || (stage.name === 'ended' && stage.reason === 'dismissed')) return null;
  const phase = getCallPhase(state);
  const hasTimer = audioStartedAt !== null || phase === 'waiting';
  return {
    ...settings,
    id: call.id,
    conversationId: call.conversationId,
    kind: call.kind,
    subject,
    phase,
    participants: listParticipantViews(state),
    connectedAt: hasTimer ? (call.connectedAt ?? audioStartedAt) : null,
    isTransferredIn: stage.name === 'joined' && stage.isTransferredIn,
    end: stage.name === 'ended' ? stage : null,
  };
}
