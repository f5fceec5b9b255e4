// Turns a message's text into a to-do line of a note.
import { findLinks } from '../../utils/links';
import { limitClusters } from '../../utils/text';

/** A character that could start inline Markdown. `_` within a word cannot. */
const INLINE_SYNTAX_PATTERN = /[\\`*~[<|]|_(?![a-z\d])|(?<![a-z\d])_/gi;

/** The parser reads a link with a scheme before any other syntax, so such a link needs no escapes. */
function escapeInlineSyntax(line: string): string {
  const links = findLinks(line).filter(({ start, end }) => /^https?:/i.test(line.slice(start, end)));
  return line.replace(INLINE_SYNTAX_PATTERN, (character, offset: number) =>
    links.some(({ start, end }) => offset >= start && offset < end) ? character : `\\${character}`,
  );
}

/** `text` becomes one line, escaped so that the preview shows its characters unchanged. */
export function appendTodo(markdown: string, text: string): string {
  const line = limitClusters(text)
    .trim()
    .split(/[\r\n]+/)
    .map((part) => part.trim())
    .join(' ');
  const separator = markdown === '' || markdown.endsWith('\n') ? '' : '\n';
  return `${markdown}${separator}- [ ] ${escapeInlineSyntax(line)}`;
}
