// Merges two texts that descend from one base, line by line and then word by word.
import { diff3Merge, diffIndices } from 'node-diff3';
import { countCommonPrefix, createMinimalEdit } from './noteDiff';

/** A line that both sides changed in ways that do not combine. `null` is a deletion. */
export interface LineConflict {
  base: string;
  left: string | null;
  right: string | null;
}

export type MergedLine = string | LineConflict;

/** What one side did to each base line, and the lines that it inserted before each and after the last. */
interface Alignment {
  replacements: (string | null)[];
  insertions: string[][];
}

/** A to-do's box, a word, or any other character. Scripts without spaces thus merge by character. */
const WORD_PATTERN = /\[[ xX]\]|[\w\u00c0-\u0dff]+(?:[.,:]\d+)*|[^]\p{M}*/gu;
/** A word with its punctuation. Split further, `$5` and `$7` would combine to `$5 7`. */
const PUNCTUATED_WORD_PATTERN = /\[[ xX]\]|[!-~\u00a1-\u0dff\u2010-\u20bf]+|[^]\p{M}*/gu;
const LIST_MARKER_PATTERN = /^\s*(?:[-*+]|\d+[.)]) (?:\[.\] )?/;
/** How many lines ahead an edited line is looked for. */
const MAX_SEARCH_DISTANCE = 50;

const removeTick = (line: string): string => line.replace(LIST_MARKER_PATTERN, (marker) => marker.replace(/x/i, ' '));
const splitWords = (line: string): string[] => line.match(WORD_PATTERN) ?? [];

function isSimilar(baseLine: string, line: string): boolean {
  const [baseText, text] = [baseLine.replace(LIST_MARKER_PATTERN, ''), line.replace(LIST_MARKER_PATTERN, '')];
  const { from, to } = createMinimalEdit(0, baseText, text);
  return baseText.length - (to - from) > Math.min(baseText.length, text.length) / 2;
}

function alignLines(baseLines: string[], lines: string[]): Alignment {
  const alignment: Alignment = { replacements: [], insertions: [] };
  let lineIndex = 0;
  /** Pairs the lines up to the two indexes by position. */
  function advanceTo(baseEnd: number, lineEnd: number): void {
    while (alignment.replacements.length < baseEnd)
      alignment.replacements.push(lineIndex < lineEnd ? lines[lineIndex++]! : null);
    while (lineIndex < lineEnd) (alignment.insertions[baseEnd] ??= []).push(lines[lineIndex++]!);
  }

  for (const { buffer1, buffer2 } of diffIndices(baseLines.map(removeTick), lines.map(removeTick))) {
    const [baseEnd, lineEnd] = [buffer1[0] + buffer1[1], buffer2[0] + buffer2[1]];
    advanceTo(buffer1[0], buffer2[0]);
    for (let baseIndex = buffer1[0]; baseIndex < baseEnd; baseIndex++) {
      const candidates = lines.slice(lineIndex, Math.min(lineEnd, lineIndex + MAX_SEARCH_DISTANCE));
      const distance = candidates.findIndex((line) => isSimilar(baseLines[baseIndex]!, line));
      if (distance < 0) continue;
      advanceTo(baseIndex, lineIndex + distance);
      advanceTo(baseIndex + 1, lineIndex + 1);
    }
    advanceTo(baseEnd, lineEnd);
  }
  advanceTo(baseLines.length, lines.length);
  return alignment;
}

/** Keeps both sides' new lines. A list item that both added appears once. */
function joinInsertions(left: string[] = [], right: string[] = []): string[] {
  const remainder = right.slice(countCommonPrefix(left, right));
  return [...left, ...remainder.filter((line) => !LIST_MARKER_PATTERN.test(line) || !left.includes(line))];
}

function mergeLine(conflict: LineConflict): MergedLine | null {
  const { base, left, right } = conflict;
  if (left === right || right === base) return left;
  if (left === base) return right;
  if (left === null || right === null) return base.trim() === '' ? (left ?? right) : conflict;
  const regions = diff3Merge(splitWords(left), splitWords(base), splitWords(right));
  return regions.every(({ ok }) => ok) ? regions.flatMap(({ ok }) => ok).join('') : conflict;
}

export function mergeTexts(base: string, left: string, right: string): MergedLine[] {
  const splitLines = (text: string): string[] => (text === '' ? [] : text.split('\n'));
  const baseLines = splitLines(base);
  const [leftSide, rightSide] = [alignLines(baseLines, splitLines(left)), alignLines(baseLines, splitLines(right))];
  const getInsertions = (index: number): string[] =>
    joinInsertions(leftSide.insertions[index], rightSide.insertions[index]);
  const mergedLines = baseLines.flatMap((baseLine, index) => {
    const [leftLine, rightLine] = [leftSide.replacements[index] ?? null, rightSide.replacements[index] ?? null];
    // Both sides typed on the same empty line.
    if (baseLine === '' && leftLine && rightLine)
      return [...getInsertions(index), ...joinInsertions([leftLine], [rightLine])];
    return [...getInsertions(index), mergeLine({ base: baseLine, left: leftLine, right: rightLine }) ?? []].flat();
  });
  return [...mergedLines, ...getInsertions(baseLines.length)];
}

export function mergeTitles(base: string, left: string, right: string): MergedLine {
  return mergeLine({ base, left, right })!;
}

/** Resolves a conflict without asking, by keeping the words of both sides. */
export function joinAllWords(line: MergedLine): string {
  if (typeof line === 'string') return line;
  const { base, left, right } = line;
  if (left === null || right === null) return (left ?? right)!;
  const splitLine = (text: string): string[] => text.match(PUNCTUATED_WORD_PATTERN) ?? [];
  return diff3Merge(splitLine(left), splitLine(base), splitLine(right))
    .map(({ ok, conflict }) => {
      if (ok) return ok.join('');
      const parts = [
        conflict.a.join(''),
        conflict.b.slice(countCommonPrefix(conflict.a, conflict.b)).join(''),
      ] as const;
      return parts.join(/\S$/.test(parts[0]) && /^\S/.test(parts[1]) ? ' ' : '');
    })
    .join('');
}
