// The call as this device shows it.
import type { PublicProfile } from '../account/user';
import type { ConversationKind } from '../conversation/conversation';
import type { CallSummary } from '../message/message';

/** The system's choice of microphone or output: on a phone, a headset or the earpiece. */
export const DEFAULT_DEVICE_ID = 'default';
export const LOUDSPEAKER_OUTPUT_ID = 'loudspeaker';

/** `waiting`: everyone else has left the group call. */
export type CallPhase =
  'incoming' | 'calling' | 'ringing' | 'connecting' | 'connected' | 'reconnecting' | 'waiting' | 'ended';

/** `left` is the user's own hang-up. `dismissed` has no Ended screen: the device only rang, or was never admitted. */
export type CallEndReason =
  CallSummary['outcome'] | 'left' | 'dismissed' | 'peerLost' | 'removed' | 'transferred' | 'transferFailed';

/** The other person, or the group. */
export type CallSubject = Omit<PublicProfile, 'handle'>;

export interface ParticipantView {
  userId: string;
  phase: Extract<CallPhase, 'ringing' | 'connecting' | 'connected' | 'reconnecting'>;
  isMuted: boolean;
}

export interface CallSettings {
  isMuted: boolean;
  isMinimized: boolean;
  outputId: string;
  microphoneId: string;
  /** The selected microphone was unavailable, so `microphoneId` is the default. */
  isMicrophoneReset: boolean;
}

export interface LocalCall extends CallSettings {
  id: string;
  conversationId: string;
  kind: ConversationKind;
  subject: CallSubject;
  phase: CallPhase;
  /** This user first. */
  participants: ParticipantView[];
  /** The start of the timer. `null` while there is none to show. */
  connectedAt: number | null;
  /** The call has arrived from another of the user's devices. */
  isTransferredIn: boolean;
  /** Set when `phase` is `ended`. `deviceName` is the target of a transfer. */
  end: { reason: CallEndReason; endedAt: number; deviceName?: string } | null;
}

/** Links a call to its owner's private note. */
export interface CallNoteLink {
  /** The call's id. */
  id: string;
  noteId: string;
}
