// Reads a note from Markdown, plain text or Google Keep's Takeout JSON.
import { z } from 'zod/v3';
import { AppError } from '../../domain/common/errors';
import { NOTE_TITLE_LIMIT } from '../../domain/favorite/favoriteLimits';
import { escapeInlineSyntax, removeEscapes } from '../../domain/favorite/noteText';
import { exceedsLimit, takeGraphemes } from '../../utils/text';
import type { NewNote } from '../favorites/favoriteService';
import { getFileName, removeExtension } from './importEntries';

const keepNoteSchema = z.object({
  title: z.string().default(''),
  textContent: z.string().optional(),
  listContent: z.array(z.object({ text: z.string().default(''), isChecked: z.boolean().default(false) })).optional(),
  attachments: z.array(z.object({ filePath: z.string() })).default([]),
  annotations: z.array(z.object({ url: z.string().optional() })).default([]),
  labels: z.array(z.object({ name: z.string() })).default([]),
  isPinned: z.boolean().optional(),
  isTrashed: z.boolean().optional(),
  userEditedTimestampUsec: z.coerce.number().nonnegative().optional(),
});

/** A title that is too long is shortened, and stays whole as the first line of the body. */
function fitTitle(fullTitle: string, bodyMarkdown: string): NewNote {
  const title = fullTitle.replace(/\s+/g, ' ').trim();
  if (!exceedsLimit(title, NOTE_TITLE_LIMIT)) return { title, bodyMarkdown };
  return {
    title: `${takeGraphemes(title, NOTE_TITLE_LIMIT.maxGraphemes - 1)}…`,
    bodyMarkdown: `${escapeInlineSyntax(title)}\n${bodyMarkdown}`,
  };
}

/** The title is a leading `# heading`, or else the file's name. */
function parseMarkdownNote(path: string, text: string): NewNote {
  const [headingLine = '', heading] = /^\s*#[^\S\n](.*\S.*)\n*/.exec(text) ?? [];
  const bodyMarkdown = text
    .slice(headingLine.length)
    .replace(/^\s*\n/, '')
    .trimEnd();
  return fitTitle(heading ? removeEscapes(heading) : removeExtension(getFileName(path)), bodyMarkdown);
}

function parseKeepNote(path: string, json: string): NewNote {
  const { data: note } = keepNoteSchema.safeParse(JSON.parse(json, (_key, value) => value ?? undefined));
  if (!note || (note.textContent ?? note.listContent ?? note.isTrashed) === undefined)
    throw new AppError('favorites.errors.notKeepNote', `${path} does not match keepNoteSchema`);
  if (note.isTrashed) throw new AppError('favorites.errors.inKeepTrash', `${path} has isTrashed set`);
  const { textContent = '', listContent = [] } = note;
  const sections = [
    textContent
      .trimEnd()
      .split(/\r\n?|\n/)
      .map(escapeInlineSyntax)
      .join('\n'),
    ...listContent.map(
      ({ text, isChecked }) => `- [${isChecked ? 'x' : ' '}] ${escapeInlineSyntax(text.replace(/[\r\n]+/g, ' '))}`,
    ),
    ...note.attachments.map(({ filePath }) => `![](<${filePath}>)`),
    ...note.annotations.map(({ url = '' }) => (textContent.includes(url) ? '' : url)),
    note.labels
      .map(
        ({ name }) =>
          `#${
            name
              .replace(/[^\p{L}\p{M}\p{N}_/]+/gu, ' ')
              .trim()
              .replaceAll(' ', '-') || name
          }`,
      )
      .join(' '),
  ];
  return {
    ...fitTitle(note.title, sections.filter(Boolean).join('\n')),
    isPinned: note.isPinned,
    updatedAt: Math.round((note.userEditedTimestampUsec ?? 0) / 1_000) || undefined,
  };
}

/** Links to other files are left as they are written. */
export function parseNoteFile(path: string, text: string): NewNote {
  if (text.trim() === '') return { title: '', bodyMarkdown: '' };
  return /\.json$/i.test(path) ? parseKeepNote(path, text) : parseMarkdownNote(path, text);
}
