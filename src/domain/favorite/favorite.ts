// Notes and saved messages, their stored forms and their routes. Times are milliseconds since the epoch.
import type { Attachment, AttachmentKind } from '../message/message';

type FavoriteKind = 'note' | 'message' | 'file';

export interface NoteText {
  title: string;
  bodyMarkdown: string;
}

export interface NoteContent extends NoteText {
  /** The body refers to them as `attachment:{id}`. */
  attachments?: Attachment[];
}

/** An earlier state of a note, which the user can restore. */
export interface NoteVersion extends NoteContent {
  id: string;
  savedAt: number;
}

/** Links a conflicted copy to its note. */
interface NoteConflict {
  noteId: string;
  /** The device whose text the copy holds. */
  deviceId: string;
  /** The text from which both descend. */
  base: NoteText;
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
  isPinned?: boolean;
  /** When the server erases what remains of a deleted favorite. */
  purgeAt?: number;
}

export interface Note extends BaseFavorite<'note'>, NoteContent {
  isConflictedCopy: boolean;
  conflict?: NoteConflict;
}

interface SavedMessage extends BaseFavorite<'message'> {
  sourceMessageId: string;
  source: MessageSource;
  /** The message body, which is rendered as plain text. */
  bodyMarkdown: string;
}

/** A file that was added without a chat has its owner's id as `source.conversationId`. */
interface SavedFile extends BaseFavorite<'file'> {
  sourceMessageId: string;
  source: MessageSource;
  attachment: Attachment;
  attachmentKind: AttachmentKind;
  caption?: string;
}

export type SavedItem = SavedMessage | SavedFile;
export type Favorite = Note | SavedItem;
type AsDeleted<T> = T extends Favorite ? Omit<T, 'deleted'> & { deleted: true } : never;
/** A favorite in Recently deleted. */
export type DeletedFavorite = AsDeleted<Favorite>;
/** A favorite, a deleted one, or a tombstone without content. */
export type FavoriteVersion = Favorite | DeletedFavorite | BaseFavorite<FavoriteKind, true>;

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
  /** The edit's version, if the first document holds something else. */
  version?: FavoriteVersion;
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
  /** The note before the changes that are still unsent. */
  base?: Note;
  attempt?: CommitAttempt;
  isRejected?: boolean;
}
