// Messages and their attachments. Times are milliseconds since the epoch.

export const ATTACHMENT_KINDS = ['image', 'file', 'voice'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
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
  /** The upright size of a video that was sent as media. Its message has kind `file`. */
  video?: { width: number; height: number };
  /** A small image in Base64: the placeholder of a photo, or the poster of a video. */
  preview?: string;
}

export const SYSTEM_EVENT_TYPES = [
  'created',
  'renamed',
  'added',
  'removed',
  'left',
  'ownerChanged',
  'photoChanged',
  'descriptionChanged',
] as const;

/** A join by link is an `added` whose target is its sender. */
export interface SystemEvent {
  type: (typeof SYSTEM_EVENT_TYPES)[number];
  targetIds?: string[];
  title?: string;
}

/** The sender of a call message is the caller. */
export interface CallSummary {
  outcome: 'ended' | 'missed' | 'declined' | 'busy' | 'failed';
  durationSec: number;
  /** The members who were rung, for a group call that no member answered. */
  missedUserIds?: string[];
}

/** One emoji per user id. */
export type ReactionsByUser = Record<string, string>;

export interface Reaction {
  userId: string;
  /** `null` after a removal. */
  emoji: string | null;
}

export interface ContentOptions {
  replyToMessageId?: string;
  isForwarded?: boolean;
}

export const TEXT_STYLE_NAMES = ['bold', 'italic', 'strikethrough', 'code', 'codeBlock'] as const;
export type TextStyleName = (typeof TEXT_STYLE_NAMES)[number];

/** A range of `body`, in UTF-16 units. Only a code block has a `language`. */
export type MessageEntity = { offset: number; length: number } & (
  { type: TextStyleName; language?: string } | { type: 'mention'; userId: string }
);

export interface FormattedText {
  /** Plain text, without markers. */
  body: string;
  entities?: MessageEntity[];
}

interface EditableContent extends ContentOptions {
  /** When its sender last edited it: server time, as that device estimated it. Each edit has a later one. */
  editedAt?: number;
}

export interface TextContent extends EditableContent, FormattedText {
  kind: 'text';
}

/** `body` is the caption. It is empty after an edit has removed the caption. */
export interface AttachedContent extends EditableContent, Partial<FormattedText> {
  kind: AttachmentKind;
  attachment: Attachment;
  /** Consecutive messages of one sender with one `albumId` are shown as a grid. */
  albumId?: string;
  /** How many messages were sent with `albumId`. */
  albumSize?: number;
}

/** The card of the shared note that has the message's id. `body` is the note's first title, or empty. */
export interface SharedNoteCardContent extends ContentOptions {
  kind: 'sharedNote';
  body: string;
}

/** The part of a message that its author chooses. */
export type MessageContent = TextContent | AttachedContent | SharedNoteCardContent;

/** A function writes `reactions`, which is absent when there are none. */
export type UserContent = MessageContent & { reactions?: ReactionsByUser };

export type ServerContent = { kind: 'call'; call: CallSummary } | { kind: 'system'; systemEvent: SystemEvent };

/** `rawFields` is the whole document, which a later release may be able to decode. */
type UnavailableContent = { kind: 'recalled' } | { kind: 'unsupported'; rawFields: object };

interface MessageEnvelope {
  id: string;
  conversationId: string;
  senderId: string;
  createdAt: number;
  clientSequence: number;
}

export interface ServerEnvelope extends MessageEnvelope {
  state: 'sent' | 'recalled';
  serverAt: number;
  serverUpdatedAt: number;
}

export type ServerMessage = ServerEnvelope & (UserContent | ServerContent | UnavailableContent);

export type OutgoingMessage = MessageEnvelope & MessageContent;

/** It is `sent` between the acknowledgement and the arrival of the server's copy. */
export type UnsentMessage = MessageEnvelope &
  UserContent & { serverAt: null } & ({ state: 'sending' | 'sent' } | { state: 'failed'; failure: SendFailure });

export type Message = ServerMessage | UnsentMessage;
export type UserMessage = Message & UserContent;
export type MessageOrderKey = Pick<ServerEnvelope, 'serverAt' | 'clientSequence' | 'id'>;
export type MessageReference = Pick<MessageEnvelope, 'id' | 'conversationId'>;
