// Shows a sender's file name so that its true extension is visible.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { limitClusters } from './text';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;
const STEM_END_WIDTH = 4;

/** Removes controls, direction marks and padding, and the trailing dots that Windows ignores. */
export function sanitizeFileName(fileName: string): string {
  return limitClusters(fileName)
    .replace(/[\0-\x08\x0e-\x1f\x7f-\x9f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g, '')
    .replace(/[\s\u115f\u1160\u2800\u3164\uffa0]{2,}|[\t-\r\u2028\u2029]/g, ' ')
    .replace(/(?<=[^\s.])[\s.]+$/, '');
}

/** In Latin letters of average width. */
function estimateWidth(grapheme: string): number {
  return grapheme > '\u10ff' || /^[MWmw@%]/.test(grapheme) ? 2 : 1;
}

function takeWidth(graphemes: string[], maxWidth: number): string[] {
  let width = 0;
  return graphemes.filter((grapheme) => (width += estimateWidth(grapheme)) <= maxWidth);
}

/** Shortens the middle to about `maxWidth` letters. The extension is always last and on the right. */
export function formatFileName(fileName: string, maxWidth = 60): string {
  const name = sanitizeFileName(fileName);
  const extension = /\.[^.\s]{1,20}$/.exec(name)?.[0] ?? '';
  let stem = name.slice(0, name.length - extension.length);
  const graphemes = [...splitGraphemes(stem)];
  const stemWidth = maxWidth - extension.length;
  if (takeWidth(graphemes, stemWidth).length < graphemes.length) {
    const start = takeWidth(graphemes, stemWidth - STEM_END_WIDTH - 1);
    const end = takeWidth(graphemes.reverse(), STEM_END_WIDTH).reverse();
    stem = `${start.join('')}…${end.join('')}`;
  }
  // A left-to-right mark, then the stem in an isolate.
  return RIGHT_TO_LEFT_PATTERN.test(stem) ? `\u200e\u2068${stem}\u2069${extension}` : stem + extension;
}
