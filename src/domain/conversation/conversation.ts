// Conversations and the per-user and per-device state attached to them.
import type { PublicProfile } from '../account/user';
import type { Message, MessageOrderKey, ServerMessage } from '../message/message';

export type ConversationKind = 'direct' | 'group';

export type PinnedMessage = Pick<ServerMessage, 'id' | 'serverAt'>;

export interface Conversation {
  id: string;
  kind: ConversationKind;
  title: string | null;
  ownerId: string | null;
  /** In joining order. */
  memberIds: string[];
  photoKey?: string | null;
  description?: string;
  /** The number of pending join requests. Only the owner can read the requesters. */
  joinRequestCount?: number;
  /** The time of the newest join request. */
  joinRequestedAt?: number;
  /** The newest message, with a truncated body. */
  lastMessage: ServerMessage | null;
  lastMessageAt: number;
  /** Incremented whenever a message is added or changed. */
  revision: number;
  /** Incremented whenever the group's roster changes. */
  rosterRevision: number;
  /** Unset for a group of format 1, whose earlier departures recorded no period. */
  tracksPeriods?: boolean;
  /** The group's live call. */
  activeCallId?: string | null;
  lastDepartureAt?: number;
  /** By user id, the departures that a recall can still follow. */
  recentDepartures?: Record<string, number>;
  /** In message order. */
  pinnedMessages?: PinnedMessage[];
  createdAt: number;
  serverUpdatedAt: number;
}

/** Profiles of a group's current and former members, in one document. */
export interface Roster {
  conversationId: string;
  revision: number;
  profiles: Record<string, PublicProfile>;
}

/** The position of the newest message that a member has read. */
export interface ReadMarker {
  /** Its `serverAt`, or 0. */
  lastReadAt: number;
  /** Its `clientSequence`. Without it, the marker covers every message of that `serverAt`. */
  lastReadSequence?: number;
}

export interface Membership extends ReadMarker {
  conversationId: string;
  conversationKind: ConversationKind;
  userId: string;
  role: 'owner' | 'member';
  joinedAt: number;
  lastReadMessageId: string | null;
}

/** An empty one is the tombstone of a draft that was sent or erased. */
export interface SyncedDraft {
  text: string;
  replyToMessageId: string | null;
  /** Server time, as its device estimated it. The later draft wins. */
  updatedAt: number;
}

/** Synced between one user's devices and invisible to other members. */
export interface ConversationState {
  id: string;
  /** Without an end. */
  muted?: boolean;
  /** Server time. */
  mutedUntil?: number;
  isArchived?: boolean;
  isMarkedUnread?: boolean;
  draft?: SyncedDraft;
  /** The user's private name for the peer of a direct chat. Empty after its removal. */
  nickname?: string;
  // Functions write the remaining fields, for groups only.
  removedAt?: number | null;
  /** The group's title at `removedAt`. */
  title?: string;
  /** When each ended membership period ended, by its `joinedAt`. */
  pastPeriods?: Record<string, number>;
  /** Unset in a group of format 1, until `restoreMembershipPeriods` has run. */
  hasAllPeriods?: boolean;
  /** Incremented when a period ends, and when a message of an ended period is recalled. */
  historyRevision?: number;
  /** The last member has left, so the server no longer has the messages. */
  isGroupRemoved?: boolean;
}

export interface LocalChatPrefs {
  id: string;
  pinned?: boolean;
  /** Messages with `serverAt` at or before this time are not kept on the device. */
  hiddenBefore?: number;
  /** Hides the chat's row while it has no visible message. */
  isDeleted?: boolean;
}

/** What the chat list needs from a conversation's stored messages. */
export interface ConversationSummary {
  id: string;
  /** The `Conversation.revision` that the stored messages cover. */
  revision: number;
  /** The `ConversationState.historyRevision` that they cover. */
  historyRevision?: number;
  lastMessage: ServerMessage | null;
  /** `serverAt` of the newest unread messages. */
  unreadTimes: number[];
  /** Their `clientSequence`, at the same indexes. */
  unreadSequences: number[];
  /** The unread messages that mention the user, oldest first. */
  unreadMentions?: MessageOrderKey[];
}

export interface Draft {
  id: string;
  text: string;
  replyToMessageId?: string;
  /** As in `SyncedDraft`. A draft of format 1 has none. */
  updatedAt?: number;
}

export interface TypingState {
  userId: string;
  serverUpdatedAt: number;
}

/** A conversation as this user sees it on this device. */
export interface Chat {
  id: string;
  kind: ConversationKind;
  title: string;
  photoKey: string | null;
  description: string;
  /** 0 unless the user owns the group. */
  joinRequestCount: number;
  joinRequestedAt: number;
  /** The other user of a direct chat. */
  peer: PublicProfile | null;
  /** By user id. A group's profiles include its former members. */
  profiles: Record<string, PublicProfile>;
  ownerId: string | null;
  /** In joining order. */
  memberIds: string[];
  memberCount: number;
  activeCallId: string | null;
  lastMessage: Message | null;
  hasFailedMessage: boolean;
  lastActivityAt: number;
  unreadCount: number;
  hasUnreadMention: boolean;
  isMarkedUnread: boolean;
  /** Oldest first. */
  pinnedMessageIds: string[];
  /** Truncated like a preview. */
  draftText: string;
  isPinned: boolean;
  isMuted: boolean;
  /** Set while a mute has an end. */
  mutedUntil: number | undefined;
  isArchived: boolean;
  isMember: boolean;
  isListed: boolean;
  hasClearedHistory: boolean;
  /** The server no longer has the messages, so this device's copy is the only one. */
  isRemovedGroup: boolean;
}
