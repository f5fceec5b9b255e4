// Locates search terms in the original text, for highlighting.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldSearchText, limitClusters } from './text';

const LEADING_GRAPHEME_COUNT = 20;
const TRAILING_GRAPHEME_COUNT = 60;
const MAX_PARTIAL_WORD_LENGTH = 10;
const ELLIPSIS: SnippetSegment = { text: '…', isMatch: false };

interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

interface Range {
  start: number;
  end: number;
}

function joinSegments(segments: SnippetSegment[]): SnippetSegment[] {
  const runs: SnippetSegment[] = [];
  for (const segment of segments) {
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === segment.isMatch) lastRun.text += segment.text;
    else runs.push({ ...segment });
  }
  return runs.map(({ text, isMatch }) => ({ text: text.replace(/\s+/g, ' '), isMatch }));
}

/** The graphemes up to a little past the last term's first match, and the range of each first match among them. */
function markGraphemes(text: string, terms: string[]): { graphemes: SnippetSegment[]; firstMatches: Range[] } {
  const foldedText = foldSearchText(text);
  const findMatch = (term: string, offset: number): Range => {
    const index = foldedText.indexOf(term, offset);
    return index < 0 ? { start: Infinity, end: Infinity } : { start: index, end: index + term.length };
  };
  let matches = terms.map((term) => findMatch(term, 0));
  const firstMatches = matches.filter(({ start }) => start < Infinity).sort((left, right) => left.start - right.start);
  const lastEnd = Math.max(0, ...firstMatches.map(({ end }) => end));
  const graphemes: SnippetSegment[] = [];
  // Folding changes lengths, so the offsets in `foldedText` are accumulated per grapheme.
  const endOffsets: number[] = [];
  let trailingCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    const offset = endOffsets.at(-1) ?? 0;
    const endOffset = offset + foldSearchText(grapheme).length;
    matches = matches.map((match, index) => (match.end <= offset ? findMatch(terms[index]!, offset) : match));
    graphemes.push({ text: grapheme, isMatch: matches.some(({ start }) => start < endOffset) });
    endOffsets.push(endOffset);
    if (offset >= lastEnd && ++trailingCount > TRAILING_GRAPHEME_COUNT + MAX_PARTIAL_WORD_LENGTH) break;
  }
  const findIndex = (offset: number): number => endOffsets.findIndex((endOffset) => endOffset > offset);
  return {
    graphemes,
    firstMatches: firstMatches.map(({ start, end }) => ({ start: findIndex(start), end: findIndex(end - 1) + 1 })),
  };
}

/** One line around each term's first match, or from the start if there is none. A match covers whole graphemes. */
export function buildSnippet(text: string, terms: string[]): SnippetSegment[] {
  const { graphemes, firstMatches } = markGraphemes(limitClusters(text), terms);
  const ranges = firstMatches.length > 0 ? firstMatches : [{ start: 0, end: 0 }];
  const segments: SnippetSegment[] = [];
  const findWordStart = (index: number): number =>
    index + graphemes.slice(index, index + MAX_PARTIAL_WORD_LENGTH).findIndex((segment) => segment.text === ' ') + 1;
  let position = 0;
  for (const { start, end } of ranges) {
    const contextStart = start - Math.ceil(LEADING_GRAPHEME_COUNT / ranges.length);
    // An ellipsis must save more than a word.
    if (contextStart > position + MAX_PARTIAL_WORD_LENGTH) {
      position = Math.min(start, findWordStart(contextStart));
      segments.push(ELLIPSIS);
    }
    const contextEnd = Math.max(position, findWordStart(end + Math.ceil(TRAILING_GRAPHEME_COUNT / ranges.length)));
    segments.push(...graphemes.slice(position, contextEnd));
    position = contextEnd;
  }
  return joinSegments(position < graphemes.length ? [...segments, ELLIPSIS] : segments);
}
