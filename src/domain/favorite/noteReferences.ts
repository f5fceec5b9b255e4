// The links by which a note's body refers to its attachments and to messages.
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sanitizeFileName } from '../../utils/fileNames';
import type { Attachment, MessageReference } from '../message/message';
import type { NoteContent } from './favorite';

type NoteUrl = { type: 'attachment'; id: string } | ({ type: 'message' } & MessageReference);

export function parseNoteUrl(url: string | null | undefined): NoteUrl | undefined {
  const [, attachmentId, conversationId, id] =
    /^(?:attachment:([\w-]+)|message:([\w-]+)\/([\w-]+))$/.exec(url ?? '') ?? [];
  if (attachmentId) return { type: 'attachment', id: attachmentId };
  return conversationId && id ? { type: 'message', conversationId, id } : undefined;
}

/** Only an image has dimensions. */
export function formatAttachmentLink({ id, fileName, width }: Pick<Attachment, 'id' | 'fileName' | 'width'>): string {
  return `${width ? '!' : ''}[${sanitizeFileName(fileName).replace(/[\\[\]`*<|]/g, '\\$&')}](attachment:${id})`;
}

export function formatMessageLink({ conversationId, id }: MessageReference): string {
  return `[↗](message:${conversationId}/${id})`;
}

export function listAttachmentIds(markdown: string): string[] {
  return Array.from(markdown.matchAll(/\]\(attachment:([\w-]+)/g), (match) => match[1]!);
}

/** In the order of the body. */
export function listReferencedAttachments({
  bodyMarkdown,
  attachments = [],
}: Omit<NoteContent, 'title'>): Attachment[] {
  if (attachments.length === 0) return [];
  const references = listAttachmentIds(bodyMarkdown).flatMap(
    (id) => attachments.find((entry) => entry.id === id) ?? [],
  );
  return uniqBy(references, ({ id }) => id);
}

/** The fields that a note or a version stores. */
export function toStoredContent(content: NoteContent): NoteContent {
  const { title, bodyMarkdown } = content;
  const attachments = listReferencedAttachments(content);
  return { title, bodyMarkdown, attachments: attachments.length > 0 ? attachments : undefined };
}
