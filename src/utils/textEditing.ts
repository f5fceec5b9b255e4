// Replacements in a text that keep its selection on the same characters.

export interface TextRange {
  start: number;
  end: number;
}

export interface EditorText {
  text: string;
  selection: TextRange;
}

/** A line, or the replacement of a range. */
export interface TextSpan extends TextRange {
  text: string;
}

export function createCaret(index: number): TextRange {
  return { start: index, end: index };
}

/** Also orders the ends of a selection that was made backwards. */
export function clampRange({ start, end }: TextRange, textLength: number): TextRange {
  return { start: Math.min(start, end, textLength), end: Math.min(Math.max(start, end), textLength) };
}

export function getLineAt(text: string, index: number): TextSpan {
  const start = index === 0 ? 0 : text.lastIndexOf('\n', index - 1) + 1;
  const newlineIndex = text.indexOf('\n', index);
  const end = newlineIndex < 0 ? text.length : newlineIndex;
  return { start, end, text: text.slice(start, end) };
}

/** A selection that ends at the start of a line excludes that line. */
export function getSelectedLines({ text, selection }: EditorText): TextSpan[] {
  const lines = [getLineAt(text, selection.start)];
  while (lines.at(-1)!.end + 1 < selection.end) lines.push(getLineAt(text, lines.at(-1)!.end + 1));
  return lines;
}

/** `replacements` are ascending and disjoint. Text inserted at either edge of a selection stays outside it. */
export function applyReplacements({ text, selection }: EditorText, replacements: TextSpan[]): EditorText {
  function mapIndex(index: number, movesPastInsertion: boolean): number {
    return replacements
      .filter(({ start }) => start < index || (start === index && movesPastInsertion))
      .reduce((result, span) => result + span.text.length - (Math.min(span.end, index) - span.start), index);
  }
  const parts = replacements.map(
    (span, index) => text.slice(replacements[index - 1]?.end ?? 0, span.start) + span.text,
  );
  const start = mapIndex(selection.start, true);
  return {
    text: parts.join('') + text.slice(replacements.at(-1)?.end ?? 0),
    selection: { start, end: Math.max(start, mapIndex(selection.end, false)) },
  };
}

/** The index in `text` at which its difference from `previousText` ends. */
export function findChangeEnd(previousText: string, text: string): number {
  const sharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  let suffixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength]) prefixLength++;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return text.length - suffixLength;
}
