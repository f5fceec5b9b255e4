// Messages and their attachments. Times are milliseconds since the epoch.

export type AttachmentKind = 'image' | 'file' | 'voice';
export type MessageKind = 'text' | AttachmentKind | 'call' | 'system';
export type DeliveryState = 'sending' | 'sent' | 'failed' | 'read';
export type SendFailure = 'timeout' | 'rejected' | 'upload';

export interface Attachment {
  id: string;
  objectKey: string;
  mime: string;
  bytes: number;
  fileName: string;
  width?: number;
  height?: number;
  durationMs?: number;
  /** The amplitude of a voice message over time, one hexadecimal digit per bar. */
  waveform?: string;
}

export interface SystemEvent {
  type: 'created' | 'renamed' | 'added' | 'removed' | 'left' | 'ownerChanged';
  targetIds?: string[];
  title?: string;
}

/** The sender of a call message is the caller. */
export interface CallSummary {
  outcome: 'ended' | 'missed' | 'declined' | 'busy' | 'failed';
  durationSec: number;
}

/** The part of a message that its author chooses. */
export interface MessageContent {
  kind: MessageKind;
  body?: string;
  attachment?: Attachment;
  replyToMessageId?: string;
  isForwarded?: boolean;
}

/** One emoji per user id. */
export type ReactionsByUser = Record<string, string>;

export interface Reaction {
  userId: string;
  /** `null` after a removal. */
  emoji: string | null;
}

/** The user's reaction to the message `id`, until the message's `reactions` field has it. */
export interface PendingReaction extends Pick<Reaction, 'emoji'> {
  id: string;
  conversationId: string;
  isAcknowledged?: boolean;
}

interface BaseMessage extends MessageContent {
  id: string;
  conversationId: string;
  senderId: string;
  createdAt: number;
  clientSequence: number;
  systemEvent?: SystemEvent;
  call?: CallSummary;
  /** Written by a function. Absent when there are none. */
  reactions?: ReactionsByUser;
}

export interface ServerMessage extends BaseMessage {
  state: 'sent' | 'recalled';
  serverAt: number;
  serverUpdatedAt: number;
}

/** A message in the outbox. It is `sent` between the acknowledgement and the arrival of the server's copy. */
export interface OutboxMessage extends BaseMessage {
  state: 'sending' | 'sent' | 'failed';
  serverAt: null;
  failure?: SendFailure;
  /** Its write was denied. Only Retry repeats the write, which could otherwise follow a later message. */
  isAwaitingReadBack?: boolean;
}

export type Message = ServerMessage | OutboxMessage;

export type MessageOrderKey = Pick<ServerMessage, 'serverAt' | 'clientSequence' | 'id'>;

export interface HiddenMessage {
  id: string;
  conversationId: string;
}
