// Turns a message's text into a to-do line of a note.
import { limitClusters } from '../../utils/text';
import type { MessageReference } from '../message/message';
import { parseLines } from './noteLines';
import { formatMessageLink } from './noteReferences';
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
}

/** The to-do ends with a link to its message. */
export function appendMessageTodo(markdown: string, { text, message }: MessageTodo): string {
  return `${appendTodo(markdown, text)} ${formatMessageLink(message)}`;
}
