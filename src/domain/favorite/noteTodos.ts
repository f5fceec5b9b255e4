// Turns a message's text into a to-do line of a note.
import { limitClusters } from '../../utils/text';
import type { Attachment, MessageReference } from '../message/message';
import { parseLines } from './noteLines';
import { formatAttachmentLink, formatMessageLink } from './noteReferences';
import { escapeInlineSyntax } from './noteText';

/** The result starts with `markdown`. A code block that is still open is closed first. */
export function appendLine(markdown: string, line: string): string {
  const body = markdown === '' || markdown.endsWith('\n') ? markdown : `${markdown}\n`;
  const { openFence } = parseLines(body).at(-1)!;
  return `${body}${openFence ? `${openFence}\n` : ''}${line}`;
}

/** `text` becomes one line that shows its characters unchanged. */
export function appendTodo(markdown: string, text: string): string {
  const line = limitClusters(text)
    .trim()
    .split(/[\r\n]+/)
    .map((part) => part.trim())
    .join(' ');
  return appendLine(markdown, `- [ ] ${escapeInlineSyntax(line)}`);
}

export interface MessageTodo {
  text: string;
  message: MessageReference;
  attachment?: Attachment;
}

/** The to-do ends with a link to its message, and its attachment is on the next line. */
export function appendMessageTodo(markdown: string, { text, message, attachment }: MessageTodo): string {
  const body = `${appendTodo(markdown, text)} ${formatMessageLink(message)}`;
  return attachment ? appendLine(body, formatAttachmentLink(attachment)) : body;
}
