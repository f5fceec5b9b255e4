// Writes markup: for a message that returns to the composer, and around a selection.
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { FormattedText, MessageEntity, TextStyleName } from './message';
import { parseMarkup } from './messageMarkup';

export interface ComposerText {
  text: string;
  selection: { start: number; end: number };
}

/** In order of preference. The parser accepts each italic marker in different surroundings. */
const STYLE_MARKERS: Record<TextStyleName, string[]> = {
  bold: ['**'],
  italic: ['_', '*', '__'],
  strikethrough: ['~~'],
  code: ['`'],
  codeBlock: ['```'],
};

const listStyles = ({ entities = [] }: FormattedText): (MessageEntity & { type: TextStyleName })[] =>
  entities.filter((entity) => entity.type !== 'mention');

function insertMarkers(content: FormattedText, getItalicMarker: (text: string) => string): string {
  const { body } = content;
  const openers: string[] = [];
  const closers: string[] = [];
  for (const { type, offset, length, language = '' } of listStyles(content)) {
    const end = offset + length;
    const marker = type === 'italic' ? getItalicMarker(body.slice(offset, end)) : STYLE_MARKERS[type][0]!;
    openers[offset] = (openers[offset] ?? '') + (type === 'codeBlock' ? `${marker}${language}\n` : marker);
    closers[end] = (type === 'codeBlock' ? `\n${marker}` : marker) + (closers[end] ?? '');
  }
  return [...body.split(''), ''].map((unit, index) => (closers[index] ?? '') + (openers[index] ?? '') + unit).join('');
}

/** The inverse of `parseMarkup`. */
export function toMarkup(content: FormattedText): string {
  const candidates = [() => '_', () => '*', (text: string) => (/^\w+$/.test(text) ? '_' : '__')].map((getMarker) =>
    insertMarkers(content, getMarker),
  );
  return candidates.find((text) => isEqual(listStyles(parseMarkup(text)), listStyles(content))) ?? candidates[0]!;
}

/** Whether the text was sent without parsing, as a note is, so that parsing an edit would remove characters. */
export function hasLiteralMarkers(content: FormattedText): boolean {
  return listStyles(content).length === 0 && parseMarkup(content.body).body !== content.body;
}

/** Replaces the selection, and puts the caret after the insertion. */
export function replaceSelection({ text, selection: { start, end } }: ComposerText, insertion: string): ComposerText {
  const caret = start + insertion.length;
  return { text: text.slice(0, start) + insertion + text.slice(end), selection: { start: caret, end: caret } };
}

function replaceAndSelect(input: ComposerText, insertion: string): ComposerText {
  const { text, selection } = replaceSelection(input, insertion);
  return { text, selection: { start: input.selection.start, end: selection.end } };
}

/** Extends both ends of the selection over the characters that match `pattern`. */
function extendSelection({ text, selection }: ComposerText, pattern: RegExp): ComposerText {
  let { start, end } = selection;
  while (start > 0 && pattern.test(text[start - 1]!) && /\S/.test(text[start]!)) start--;
  while (end < text.length && pattern.test(text[end]!) && /\S/.test(text[end - 1]!)) end++;
  return { text, selection: { start, end } };
}

const getSelectedText = ({ text, selection }: ComposerText): string => text.slice(selection.start, selection.end);

function toggleCodeBlock(input: ComposerText): ComposerText {
  const selectedText = getSelectedText(input);
  const code = /^```[\w+#-]*\n([^]*)\n```$/.exec(selectedText)?.[1];
  return replaceAndSelect(input, code ?? `\`\`\`\n${selectedText}\n\`\`\``);
}

/** Adds or removes the style. Where the parser would not accept markers inside a word, the whole word takes it. */
export function toggleStyle(input: ComposerText, type: TextStyleName): ComposerText {
  if (getSelectedText(input).trim() === '') return input;
  if (type === 'codeBlock') return toggleCodeBlock(input);
  const countSpans = ({ text }: ComposerText): number =>
    listStyles(parseMarkup(text)).filter((entity) => entity.type === type).length;
  const mapLines = (target: ComposerText, mapLine: (line: string, marker: string) => string): ComposerText[] =>
    STYLE_MARKERS[type].map((marker) =>
      replaceAndSelect(
        target,
        getSelectedText(target).replace(/\S(.*\S)?/g, (line) => mapLine(line, marker)),
      ),
    );
  const target = extendSelection(input, /[*_~`]/);
  const removals = mapLines(target, (line, marker) =>
    line.replace(/^[*_~`]+|[*_~`]+$/g, (markers) => markers.replace(marker, '')),
  );
  const additions = [target, extendSelection(target, /[\p{L}\p{M}\d]/u), extendSelection(target, /\S/)].flatMap(
    (range) => mapLines(range, (line, marker) => marker + line + marker),
  );
  const { body } = parseMarkup(input.text);
  const keepsBody = ({ text }: ComposerText): boolean => parseMarkup(text).body === body;
  return (
    removals.find((result) => countSpans(result) < countSpans(input) && keepsBody(result)) ??
    additions.find((result) => countSpans(result) > countSpans(input) && keepsBody(result)) ??
    input
  );
}
