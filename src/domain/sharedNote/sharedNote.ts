// Shared notes: their documents, paths and limits. firestore.rules mirrors the size of an update.
import type { NoteSourceState } from '../favorite/noteSource';

export const MAX_SHARED_NOTES_PER_CHAT = 200;
export const SHARED_NOTE_RETENTION_MS = 30 * 24 * 3_600_000;
/** In base64 characters, like the next two. It fits a whole note of three-byte characters. */
export const MAX_UPDATE_LENGTH = 400_000;
/** Below Firestore's 1 MiB. */
export const MAX_SNAPSHOT_LENGTH = 1_000_000;
/** Devices refuse growth from here, which leaves capacity for other members' offline edits. */
export const MAX_EDITABLE_SNAPSHOT_LENGTH = 800_000;
/** A merge may exceed the limit of a note, up to this many UTF-16 units. */
export const MAX_MERGED_BODY_LENGTH = 200_000;
export const MAX_VERSION_COUNT = 50;
/** The snapshot is a document among the updates, so one query sees a compaction whole or not at all. */
export const SNAPSHOT_ID = 'snapshot';

/** Written by functions only. Its id is that of its card, a message. */
export interface SharedNote {
  id: string;
  conversationId: string;
  creatorId: string;
  /** A new member of the chat is added after a compaction has removed the deleted text. */
  memberIds: string[];
  title: string;
  objectKeys: string[];
  /** Incremented when the content changes, which makes the devices that have it closed fetch it. */
  revision: number;
  editedAt: number;
  /** The Yjs clients of the updates that were dropped, oldest first. */
  droppedClientIds: number[];
  deletedAt: number | null;
  /** Withdrawn, or deleted for longer than the retention. The content is deleted. */
  isPurged: boolean;
}

export interface UpdateDocument {
  id: string;
  /** A Yjs update in base64 and Yjs's first encoding. For the snapshot, the result of `encodeSnapshot`. */
  update: string;
  /** The snapshot has neither. */
  authorId?: string;
  clientId?: number;
  serverUpdatedAt: number;
}

export type SharedNoteContent = Omit<NoteSourceState, 'isReadOnly'>;

export interface SharedNoteVersion extends Omit<SharedNoteContent, 'tickAuthorIds'> {
  id: string;
  /** When the update that erased text from this version arrived, and who wrote it. */
  savedAt: number;
  editorId: string;
}

/** What a device has of a note, in a form that needs no Yjs. */
export interface SharedNoteCopy
  extends SharedNoteContent, Pick<SharedNote, 'id' | 'conversationId' | 'creatorId' | 'editedAt'> {
  /** The `SharedNote.revision` that it includes. */
  revision: number;
  hasUnseenChanges: boolean;
}

/** It has the fields by which lists, search and the export read a private note. */
export interface SharedNoteView extends Omit<SharedNoteCopy, 'editedAt'>, Pick<SharedNote, 'deletedAt'> {
  kind: 'note';
  updatedAt: number;
  isDownloaded: boolean;
  isReadOnly: boolean;
  canDelete: boolean;
}

export const getSharedNotePath = (noteId: string): string => `sharedNotes/${noteId}`;
export const getUpdatesPath = (noteId: string): string => `sharedNotes/${noteId}/updates`;
export const getSharedVersionsPath = (noteId: string): string => `sharedNotes/${noteId}/sharedNoteVersions`;
