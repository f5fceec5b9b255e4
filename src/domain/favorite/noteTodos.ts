// Turns a message's text into a to-do line of a note.

/** A URL, which is captured and kept, or a character that could start inline Markdown. `_` within a word cannot. */
const INLINE_SYNTAX_PATTERN = /(https?:\/\/\S+)|[\\`*~[<|]|_(?![a-z\d])|(?<![a-z\d])_/gi;

/** `text` becomes one line, escaped so that the preview shows its characters unchanged. */
export function appendTodo(markdown: string, text: string): string {
  const line = text
    .trim()
    .split(/[\r\n]+/)
    .map((part) => part.trim())
    .join(' ')
    .replace(INLINE_SYNTAX_PATTERN, (match, url?: string) => url ?? `\\${match}`);
  const separator = markdown === '' || markdown.endsWith('\n') ? '' : '\n';
  return `${markdown}${separator}- [ ] ${line}`;
}
