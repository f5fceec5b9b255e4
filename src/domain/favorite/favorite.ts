// Notes and saved messages, their stored forms and their routes. Times are milliseconds since the epoch.
import type { Attachment, AttachmentKind } from '../message/message';

export type FavoriteKind = 'note' | 'message' | 'file';

export interface NoteContent {
  title: string;
  bodyMarkdown: string;
}

/** The names are copies, so a saved item needs no access to its chat. */
export interface MessageSource {
  conversationId: string;
  chatTitle: string;
  senderName: string;
  sentAt: number;
}

interface BaseFavorite<Kind extends FavoriteKind, IsDeleted extends boolean = false> {
  id: string;
  kind: Kind;
  /** The device's estimate of the server time at the last change. */
  updatedAt: number;
  deleted: IsDeleted;
}

export interface Note extends BaseFavorite<'note'>, NoteContent {
  isConflictedCopy: boolean;
}

export interface SavedMessage extends BaseFavorite<'message'> {
  sourceMessageId: string;
  source: MessageSource;
  /** The message body, which is rendered as plain text. */
  bodyMarkdown: string;
}

export interface SavedFile extends BaseFavorite<'file'> {
  sourceMessageId: string;
  source: MessageSource;
  attachment: Attachment;
  attachmentKind: AttachmentKind;
}

export type SavedItem = SavedMessage | SavedFile;
export type Favorite = Note | SavedItem;
/** A favorite or its tombstone. */
export type FavoriteVersion = Favorite | BaseFavorite<FavoriteKind, true>;

export type FavoriteDocument = FavoriteVersion & {
  ownerId: string;
  writeId: string;
  /** The `writeId` that this version replaced. */
  baseWriteId: string | null;
  /** Orders the versions that arrive from the listener, read-backs and acknowledgements. */
  revision: number;
  /** `deviceId/writeId` of each recent device's last write, oldest first. */
  writeLog: string[];
  serverUpdatedAt?: number;
};

/** One atomic commit, which is resent unchanged until its outcome is known. */
export interface CommitAttempt {
  editId: string;
  /** The first has the edit's content; a second is the conflicted copy of the version that it replaces. */
  documents: [FavoriteDocument, ...FavoriteDocument[]];
}

/** A change that the server has not confirmed. */
export interface FavoriteEdit {
  id: string;
  editId: string;
  version: FavoriteVersion;
  /** The server version that the user started from. */
  baseWriteId: string | null;
  attempt?: CommitAttempt;
  isRejected?: boolean;
}
