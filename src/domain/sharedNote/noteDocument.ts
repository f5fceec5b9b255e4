// A note as a Yjs document, for the app and the functions. To-do states are in a map, keyed by the id of the character
// between the brackets: two people who replaced that character at once would leave two.
import { simpleDiffString } from 'lib0/diff';
import * as Y from 'yjs';
import type { BodyEdit } from '../favorite/noteSource';
import { objectKeySchema } from '../media/mediaCallables';
import { attachmentSchema } from '../message/messageDecoder';
import type { SharedNoteContent } from './sharedNote';

const TODO_STATE_PATTERN = /[ xX\u00a0]/g;
const TODO_MARKER_PATTERN = /^\[[ xX\u00a0]\]$/;

export const getBodyText = (document: Y.Doc): Y.Text => document.getText('body');
export const getTitleText = (document: Y.Doc): Y.Text => document.getText('title');
/** The id of the user who ticked the item, or `null` after it was unticked. */
export const getTodoMap = (document: Y.Doc): Y.Map<unknown> => document.getMap('todos');
export const getAttachmentMap = (document: Y.Doc): Y.Map<unknown> => document.getMap('attachments');

const getTodoKey = (client: number, clock: number): string => `${client}:${clock}`;
export const isAttachmentReferenced = (text: string, { id }: { id: string }): boolean =>
  text.includes(`attachment:${id}`);

export function readNoteContent(document: Y.Doc): SharedNoteContent {
  const todos = getTodoMap(document);
  const tickAuthorIds: Record<number, string> = {};
  let bodyMarkdown = '';
  for (const { deleted, content, id } of Y.getTypeChildren(getBodyText(document))) {
    if (deleted || !(content instanceof Y.ContentString)) continue;
    const itemOffset = bodyMarkdown.length;
    bodyMarkdown += content.str.replace(TODO_STATE_PATTERN, (character, index: number) => {
      const tickAuthorId = todos.get(getTodoKey(id.client, id.clock + index));
      if (typeof tickAuthorId !== 'string') return tickAuthorId === undefined ? character : ' ';
      tickAuthorIds[itemOffset + index] = tickAuthorId;
      return 'x';
    });
  }
  const attachments = [...getAttachmentMap(document).values()]
    .flatMap((value) => attachmentSchema.safeParse(value).data ?? [])
    .filter(
      (attachment) =>
        objectKeySchema.safeParse(attachment.objectKey).success && isAttachmentReferenced(bodyMarkdown, attachment),
    )
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  return { title: getTitleText(document).toString(), bodyMarkdown, attachments, tickAuthorIds };
}

/** Narrows the replacement to what differs, without splitting a surrogate pair. */
export function diffText(previousText: string, text: string, offset = 0): BodyEdit {
  const { index, remove, insert } = simpleDiffString(previousText, text);
  return { from: offset + index, to: offset + index + remove, insert };
}

export function applyTextEdit(text: Y.Text, { from, to, insert }: BodyEdit): void {
  text.delete(from, to - from);
  text.insert(from, insert);
}

export function isTodoToggle(bodyMarkdown: string, { from, to, insert }: BodyEdit): boolean {
  return [bodyMarkdown.slice(from - 1, to + 1), `[${insert}]`].every((marker) => TODO_MARKER_PATTERN.test(marker));
}

/** `bodyMarkdown` is the document's current body. */
export function applyEditsToDocument(document: Y.Doc, bodyMarkdown: string, edits: BodyEdit[], userId: string): void {
  const body = getBodyText(document);
  for (const edit of [...edits].reverse()) {
    const marker = isTodoToggle(bodyMarkdown, edit) && Y.createRelativePositionFromTypeIndex(body, edit.from).item;
    if (marker)
      getTodoMap(document).set(getTodoKey(marker.client, marker.clock), /x/i.test(edit.insert) ? userId : null);
    else applyTextEdit(body, diffText(bodyMarkdown.slice(edit.from, edit.to), edit.insert, edit.from));
  }
}

export function toBodyEdits(delta: Y.YTextEvent['delta']): BodyEdit[] {
  const edits: BodyEdit[] = [];
  let offset = 0;
  for (const { retain = 0, delete: deletedLength = 0, insert = '' } of delta) {
    if (retain === 0) edits.push({ from: offset, to: offset + deletedLength, insert: String(insert) });
    offset += retain + deletedLength;
  }
  return edits;
}

/** For two bodies that differ only in the states of to-dos. */
export function listTodoToggles(previousBody: string, body: string): BodyEdit[] {
  if (previousBody === body) return [];
  return [...body.matchAll(TODO_STATE_PATTERN)]
    .filter(({ index }) => previousBody[index] !== body[index])
    .map(({ 0: insert, index }) => ({ from: index, to: index + 1, insert }));
}
