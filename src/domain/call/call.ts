// Call documents, the call on this device, and the audio adapters. Times are server milliseconds since the epoch.
import type { Unsubscribe } from '../../types/backend';
import type { PublicProfile } from '../account/user';
import type { CallSummary } from '../message/message';

export const LIVE_CALL_STATES = ['calling', 'ringing', 'connected'] as const;
export type TerminalCallState = 'ended' | 'missed' | 'declined' | 'failed';

export interface CallRecord {
  id: string;
  conversationId: string;
  callerId: string;
  calleeId: string;
  participantIds: string[];
  callerDeviceId: string;
  /** The device that accepted. */
  calleeDeviceId: string | null;
  state: (typeof LIVE_CALL_STATES)[number] | TerminalCallState;
  declineReason: 'busy' | null;
  startedAt: number;
  connectedAt: number | null;
  endedAt: number | null;
  durationSec: number;
  callerLeaseExpiresAt: number;
  calleeLeaseExpiresAt: number;
  /** The earlier of the two leases. Until the call is accepted, this is the ring timeout. */
  expiresAt: number;
  /** Incremented by every change, so a device can order listener snapshots and callable responses. */
  revision: number;
}

export type CallPhase = 'incoming' | 'calling' | 'ringing' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

/** The call as this device shows it. */
export interface LocalCall {
  id: string;
  conversationId: string;
  peer: PublicProfile;
  phase: CallPhase;
  connectedAt: number | null;
  /** Set when `phase` is `ended`. */
  summary: CallSummary | null;
  isEndedByUser: boolean;
  isMuted: boolean;
  isMinimized: boolean;
  outputId: string;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface CallSignal {
  kind: 'offer' | 'answer' | 'candidate' | 'restart';
  payload: string;
}

/** Delivers each of the other device's signals once, in the order sent. */
export interface SignalChannel {
  sendSignal(signal: CallSignal): void;
  /** `handler` first receives the signals that arrived earlier. */
  setSignalHandler(handler: (signal: CallSignal) => void): void;
}

/** `disconnected` may recover; `failed` is final. */
export type CallMediaState = 'connected' | 'disconnected' | 'failed';

export interface CallMediaOptions {
  isCaller: boolean;
  channel: SignalChannel;
  getIceServers(): IceServer[];
  subscribeToNetworkChange(listener: () => void): Unsubscribe;
  onStateChange(state: CallMediaState): void;
}

/** The earpiece or headset on a phone, the system's output on desktop. */
export const DEFAULT_OUTPUT_ID = 'default';
export const LOUDSPEAKER_OUTPUT_ID = 'loudspeaker';

export interface CallMedia {
  start(options: CallMediaOptions): void;
  mute(isMuted: boolean): void;
  /** `outputId` is `DEFAULT_OUTPUT_ID`, `LOUDSPEAKER_OUTPUT_ID` on a phone, or an output's `deviceId` on desktop. */
  speaker(outputId: string): Promise<void>;
  /** Releases the microphone, also when `start` was never called. */
  end(): void;
}

export type CallTone = 'ringtone' | 'ringback';

export interface CallAudio {
  /** Requests the permission and opens the microphone. Rejects with an `AppError`. */
  openMedia(): Promise<CallMedia>;
  /** Loops `tone` until the returned function is called. */
  playTone(tone: CallTone): () => void;
}

export interface CallAdapters {
  loadCallAudio(): Promise<CallAudio>;
}
