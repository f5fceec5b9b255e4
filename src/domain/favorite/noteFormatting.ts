// The toolbar's actions and list continuation, as pure functions of the Markdown source and its selection.
import {
  applyReplacements,
  createCaret,
  getLineAt,
  getSelectedLines,
  type EditorText,
  type TextRange,
  type TextSpan,
} from '../../utils/textEditing';

type LineFormat = 'bulletList' | 'numberedList' | 'todo' | 'heading';
export type NoteFormat = LineFormat | 'bold' | 'rule';

const MARKER_PATTERN = /^([ \t]*)(?:([-*+] \[[ xX]\](?: |$))|([-*+] )|(\d{1,9}[.)] )|(#{1,6} ))?/;
/** In the order of the marker groups of MARKER_PATTERN. */
const MARKER_FORMATS: LineFormat[] = ['todo', 'bulletList', 'numberedList', 'heading'];
const FIXED_MARKERS = { bulletList: '- ', todo: '- [ ] ', heading: '# ' };
const RULE_PATTERN = /^\s*-{3,}\s*$/;
const BOLD_PATTERN = /\*\*.*?\*\*/g;
const BOLD_DELIMITER = '**';
/** Nests an item under both `- ` and `10. `. */
const INDENTATION = '    ';

/** For a line without a marker, an empty span after the indentation. */
function findMarker(line: TextSpan): TextSpan & { format: LineFormat | undefined } {
  const [prefix, indentation = '', ...markers] = MARKER_PATTERN.exec(line.text)!;
  return {
    start: line.start + indentation.length,
    end: line.start + prefix.length,
    text: prefix.slice(indentation.length),
    format: MARKER_FORMATS[markers.findIndex(Boolean)],
  };
}

function createInsertion(index: number, text: string): TextSpan {
  return { ...createCaret(index), text };
}

/** The selected lines without rules and, if several are selected, without blank ones. */
function getFormattableLines(source: EditorText): TextSpan[] {
  const lines = getSelectedLines(source);
  return lines.filter(({ text }) => !RULE_PATTERN.test(text) && (lines.length === 1 || text.trim() !== ''));
}

function toggleLineFormat(source: EditorText, format: LineFormat): EditorText {
  const lines = getFormattableLines(source);
  const markers = lines.map(findMarker);
  const isApplied = markers.every((marker) => marker.format === format);
  const markerAbove = lines[0]?.start ? findMarker(getLineAt(source.text, lines[0].start - 1)) : undefined;
  const firstNumber = markerAbove?.format === 'numberedList' ? parseInt(markerAbove.text, 10) + 1 : 1;
  const replacements = markers.map((marker, index) => {
    if (isApplied) return { ...marker, text: '' };
    if (format === 'numberedList') return { ...marker, text: `${firstNumber + index}. ` };
    return marker.format === format ? marker : { ...marker, text: FIXED_MARKERS[format] };
  });
  return applyReplacements(source, replacements);
}

function toggleRule(source: EditorText): EditorText {
  const line = getSelectedLines(source).at(-1)!;
  if (RULE_PATTERN.test(line.text)) return applyReplacements(source, [{ ...line, text: '' }]);
  const replacement = line.text.trim() === '' ? { ...line, text: '---\n' } : createInsertion(line.end, '\n---\n');
  return applyReplacements({ ...source, selection: createCaret(line.end) }, [replacement]);
}

/** The bold spans of `line`, with their delimiters, that overlap `range`. */
function findBoldSpans(line: TextSpan, range: TextRange): TextRange[] {
  return [...line.text.matchAll(BOLD_PATTERN)]
    .map((match) => ({ start: line.start + match.index, end: line.start + match.index + match[0].length }))
    .filter((span) => span.start < range.end && span.end > range.start);
}

function removeDelimiters({ start, end }: TextRange): TextSpan[] {
  return [
    { start, end: start + BOLD_DELIMITER.length, text: '' },
    { start: end - BOLD_DELIMITER.length, end, text: '' },
  ];
}

/** Joins `range` and the bold `spans` that it overlaps into one bold span. */
function addDelimiters(range: TextRange, spans: TextRange[]): TextSpan[] {
  const replacements = spans.flatMap(removeDelimiters);
  if (spans.some((span) => span.start <= range.start)) replacements.shift();
  else replacements.unshift(createInsertion(range.start, BOLD_DELIMITER));
  if (spans.some((span) => span.end >= range.end)) replacements.pop();
  else replacements.push(createInsertion(range.end, BOLD_DELIMITER));
  return replacements;
}

function toggleBoldAtCaret(source: EditorText): EditorText {
  const line = getLineAt(source.text, source.selection.start);
  const index = Math.max(source.selection.start, findMarker(line).end);
  const [span] = findBoldSpans(line, createCaret(index));
  if (!span) {
    const { text } = applyReplacements(source, [createInsertion(index, BOLD_DELIMITER.repeat(2))]);
    return { text, selection: createCaret(index + BOLD_DELIMITER.length) };
  }
  const contentStart = span.start + BOLD_DELIMITER.length;
  const content = source.text.slice(contentStart, index).trimEnd();
  if (index !== span.end - BOLD_DELIMITER.length || !content) return applyReplacements(source, removeDelimiters(span));
  // At the end of bold text, typing continues outside it. Markdown allows no space before the closing delimiter.
  const contentEnd = contentStart + content.length;
  const closingText = BOLD_DELIMITER + source.text.slice(contentEnd, index);
  return applyReplacements(source, [{ start: contentEnd, end: span.end, text: closingText }]);
}

function toggleBold(source: EditorText): EditorText {
  const { text, selection } = source;
  if (selection.start === selection.end) return toggleBoldAtCaret(source);
  // Emphasis cannot contain a list marker, cross a block, or have whitespace at its edges.
  const segments = getFormattableLines(source).flatMap((line) => {
    const start = Math.max(selection.start, findMarker(line).end);
    const content = text.slice(start, Math.min(selection.end, line.end));
    const range = { start: start + content.search(/\S/), end: start + content.trimEnd().length };
    return content.trim() === '' ? [] : { range, spans: findBoldSpans(line, range) };
  });
  const isApplied = segments.every(({ range, spans }) =>
    spans.some((span) => span.start <= range.start && span.end >= range.end),
  );
  return applyReplacements(
    source,
    segments.flatMap(({ range, spans }) => (isApplied ? spans.flatMap(removeDelimiters) : addDelimiters(range, spans))),
  );
}

export function toggleFormat(source: EditorText, format: NoteFormat): EditorText {
  if (format === 'bold') return toggleBold(source);
  return format === 'rule' ? toggleRule(source) : toggleLineFormat(source, format);
}

export function changeIndentation(source: EditorText, direction: 'indent' | 'outdent'): EditorText {
  const replacements = getFormattableLines(source).map((line) =>
    direction === 'indent'
      ? createInsertion(line.start, INDENTATION)
      : { start: line.start, end: Math.min(findMarker(line).start, line.start + INDENTATION.length), text: '' },
  );
  return applyReplacements(source, replacements);
}

function getNextMarker(marker: string): string {
  return marker.replace(/\d+/, (number) => String(Number(number) + 1)).replace(/\[.\] ?/, '[ ] ');
}

/** Renumbers the items after the line at `index`, whose marker is `marker`, skipping their nested lines. */
function renumberItems(text: string, index: number, indentation: string, marker: string): TextSpan[] {
  const replacements: TextSpan[] = [];
  for (let line = getLineAt(text, index); line.end < text.length;) {
    line = getLineAt(text, line.end + 1);
    const lineMarker = findMarker(line);
    const relativeDepth = lineMarker.start - line.start - indentation.length;
    if (relativeDepth > 0) continue;
    if (relativeDepth < 0 || lineMarker.format !== 'numberedList') break;
    replacements.push({ ...lineMarker, text: getNextMarker(replacements.at(-1)?.text ?? marker) });
  }
  return replacements;
}

/**
 * If `typed` is `previousText` with a line break typed in a list item, continues the list, or ends it at an empty
 * item. Otherwise returns `null`. It compares texts because on-screen keyboards send no cancellable key events.
 */
export function continueList(previousText: string, typed: EditorText): EditorText | null {
  const { text } = typed;
  const index = typed.selection.end;
  if (text[index - 1] !== '\n' || text.slice(0, index - 1) + text.slice(index) !== previousText) return null;
  const line = getLineAt(previousText, index - 1);
  const marker = findMarker(line);
  const isInCodeBlock = (previousText.slice(0, line.start).match(/^ *(```[^`\n]*|~~~.*)$/gm)?.length ?? 0) % 2 === 1;
  if (!marker.format || marker.format === 'heading' || index <= marker.end || isInCodeBlock) return null;
  if (previousText.slice(marker.end, line.end).trim() === '') {
    return applyReplacements(typed, [{ start: line.start, end: index, text: '' }]);
  }
  const indentation = text.slice(line.start, marker.start);
  const nextMarker = getNextMarker(marker.text);
  return applyReplacements(typed, [
    createInsertion(index, indentation + nextMarker),
    ...(marker.format === 'numberedList' ? renumberItems(text, index, indentation, nextMarker) : []),
  ]);
}
