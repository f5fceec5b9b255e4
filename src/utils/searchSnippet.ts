// Locates search terms in the original text, for highlighting.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldSearchText, limitClusters } from './text';

const LEADING_GRAPHEME_COUNT = 20;
const TRAILING_GRAPHEME_COUNT = 60;
const MAX_PARTIAL_WORD_LENGTH = 10;
const ELLIPSIS: SnippetSegment = { text: '…', isMatch: false };

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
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

/** One line around the first match, or from the start if there is none. A match covers whole graphemes. */
export function buildSnippet(sourceText: string, terms: string[]): SnippetSegment[] {
  const text = limitClusters(sourceText);
  const foldedText = foldSearchText(text);
  const graphemes: SnippetSegment[] = [];
  const findMatch = (term: string, offset: number): { term: string; start: number; end: number } => {
    const index = foldedText.indexOf(term, offset);
    const start = index < 0 ? Infinity : index;
    return { term, start, end: start + term.length };
  };
  let matches = terms.map((term) => findMatch(term, 0));
  const firstMatchEnd = Math.min(...matches.map(({ end }) => end));
  // Folding changes lengths, so offsets in `foldedText` are accumulated per grapheme.
  let foldedOffset = 0;
  let trailingCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if ((firstMatchEnd === Infinity || foldedOffset >= firstMatchEnd) && ++trailingCount > TRAILING_GRAPHEME_COUNT) {
      graphemes.push(ELLIPSIS);
      break;
    }
    matches = matches.map((match) => (match.end <= foldedOffset ? findMatch(match.term, foldedOffset) : match));
    foldedOffset += foldSearchText(grapheme).length;
    graphemes.push({ text: grapheme, isMatch: matches.some(({ start }) => start < foldedOffset) });
  }
  const startIndex = graphemes.findIndex(({ isMatch }) => isMatch) - LEADING_GRAPHEME_COUNT;
  if (startIndex <= 0) return joinSegments(graphemes);
  const wordOffset =
    graphemes.slice(startIndex, startIndex + MAX_PARTIAL_WORD_LENGTH).findIndex((segment) => segment.text === ' ') + 1;
  return joinSegments([ELLIPSIS, ...graphemes.slice(startIndex + wordOffset)]);
}
