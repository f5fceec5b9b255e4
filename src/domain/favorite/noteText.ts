// Converts between plain text and a note's Markdown, and finds tags. It loads no parser, so any screen may import it.
import { findLinks } from '../../utils/links';
import type { NoteText } from './favorite';
import { parseLines } from './noteLines';

/** A character that could start inline Markdown. `_` within a word cannot. */
const INLINE_SYNTAX_PATTERN = /[\\`*~[<]|_(?![a-z\d])|(?<![a-z\d])_/gi;
/** Without a match, no such character has an effect. */
const MARKUP_PATTERN = /([`*_~])[^]*\1|\]\(|<[^\s<]*>|\\[!-/:-@[-`{-~]/;
const REFERENCE_PATTERN = / ?\[↗\]\(message:[\w/-]+\)|!?\[((?:\\.|[^\\[\]])*)\]\(attachment:[\w-]+\)/g;
const ESCAPE_OR_CODE_PATTERN = /\\([!-/:-@[-`{-~])|`[^`]*`/g;
const TAG_PATTERN = /(?<=^|[\s(（、。，])[#＃][\p{L}\p{N}_][\p{L}\p{M}\p{N}_/-]{0,59}|`[^`]*`/gu;

/** Markdown that shows `text` unchanged. A link with a scheme is read before any other syntax, so it needs no escapes. */
export function escapeInlineSyntax(text: string): string {
  if (!MARKUP_PATTERN.test(text)) return text;
  const links = findLinks(text).filter(({ start, end }) => /^https?:/i.test(text.slice(start, end)));
  return text.replace(INLINE_SYNTAX_PATTERN, (character, offset: number) =>
    links.some(({ start, end }) => offset >= start && offset < end) ? character : `\\${character}`,
  );
}

export function removeEscapes(text: string): string {
  return text.replace(ESCAPE_OR_CODE_PATTERN, (match, character?: string) => character ?? match);
}

/** For the clipboard, a chat and search: with the numbers that are shown, and without escapes and internal links. */
export function toReadableText(markdown: string): string {
  return parseLines(markdown)
    .map(({ kind, from, markerFrom, marker, label, isCounted, content }) => {
      const text = kind === 'code' ? content : removeEscapes(content.replace(REFERENCE_PATTERN, '$1'));
      return markdown.slice(from, markerFrom) + (isCounted ? `${label} ` : marker) + text;
    })
    .join('\n');
}

/** A tag has a letter, so `#1` is none. */
export function findTags(content: string): { from: number; to: number; name: string }[] {
  return [...content.matchAll(TAG_PATTERN)]
    .filter(([text]) => !text.startsWith('`') && /\p{L}/u.test(text))
    .map(({ 0: text, index }) => ({
      from: index,
      to: index + text.length,
      name: text.slice(1).normalize().toLowerCase(),
    }));
}

export function listNoteTags({ title, bodyMarkdown }: NoteText): string[] {
  const lines = /[#＃][^\s#]/.test(bodyMarkdown) ? parseLines(bodyMarkdown).filter(({ kind }) => kind !== 'code') : [];
  const tags = [title, ...lines.map(({ content }) => content)].flatMap(findTags);
  return [...new Set(tags.map(({ name }) => name))];
}
