// What the note editor edits: a private note's draft, or a shared note.
import type { Unsubscribe } from '../../types/backend';
import type { Attachment } from '../message/message';

/** In a list, the edits are ascending and disjoint, and their offsets refer to the text before all of them. */
export interface BodyEdit {
  from: number;
  to: number;
  insert: string;
}

export interface NoteSourceState {
  title: string;
  bodyMarkdown: string;
  /** The body refers to them as `attachment:{id}`. */
  attachments: Attachment[];
  /** Who ticked each done to-do, by the offset of its `x`. */
  tickAuthorIds?: Record<number, string>;
  isReadOnly?: boolean;
}

export interface NoteSource {
  getState(): NoteSourceState;
  /** Reports every change. `externalEdits` are the changes to the body that did not come from `editBody`. */
  subscribe(listener: (externalEdits: BodyEdit[]) => void): Unsubscribe;
  /** Throws an `AppError`, and changes nothing, if the result would exceed a limit. */
  editBody(edits: BodyEdit[]): void;
  setTitle(title: string): void;
  /** Precedes the edit that refers to the attachment, whose file is already on the device. */
  addAttachment(attachment: Attachment): void;
}

export function applyBodyEdits(text: string, edits: BodyEdit[]): string {
  return edits.reduceRight((result, { from, to, insert }) => result.slice(0, from) + insert + result.slice(to), text);
}
