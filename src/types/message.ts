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

interface BaseMessage extends MessageContent {
  id: string;
  conversationId: string;
  senderId: string;
  createdAt: number;
  clientSequence: number;
  systemEvent?: SystemEvent;
  call?: CallSummary;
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
}

export type Message = ServerMessage | OutboxMessage;

export type MessageOrderKey = Pick<ServerMessage, 'serverAt' | 'clientSequence' | 'id'>;

export interface HiddenMessage {
  id: string;
  conversationId: string;
}
