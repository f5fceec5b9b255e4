// What the parts of shared notes share.
import type { SharedNote, SharedNoteCopy, SharedNoteView } from '../../domain/sharedNote/sharedNote';
import type { RecordView } from '../../stores/recordStore';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import type { NoteJobs } from './noteJobs';

export interface SharedNoteContext {
  core: AccountCore;
  notes: RecordView<SharedNote>;
  jobs: NoteJobs;
  getNote(noteId: string): SharedNoteView | undefined;
  /** Whether the server would serve the note's updates to this user. */
  canDownload(noteId: string): boolean;
  updateCopy(noteId: string, changes: Partial<SharedNoteCopy>): void;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export function getReplicaKeys(noteId: string): [snapshotKey: string, logKey: string] {
  return [`noteReplicas/${noteId}/snapshot`, `noteReplicas/${noteId}/log`];
}
