// Grapheme-aware measurement, truncation and normalization of user text.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextLimit {
  maxGraphemes: number;
  /** For validators that cannot count graphemes. */
  maxCodeUnits: number;
}

type TextValidity = 'valid' | 'blank' | 'tooLong';

/** Above the longest emoji, which has 15 UTF-16 units, and any conjunct. */
const MAX_CLUSTER_LENGTH = 32;
/** Tibetan stacks and flag tags, the longest real runs, have fewer than 10 marks and format characters. */
const EXCESS_MARKS_PATTERN = /([\p{M}\p{Cf}]{10})[\p{M}\p{Cf}]+/gu;
/** Not a space, control, format or ignorable character, or the blank Braille pattern. firestore.rules has a subset. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Also drops the invisible characters that come with text copied from a page. */
export function normalizeIdentifier(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** The decimal digits of `input`, in any script, as ASCII. */
export function extractDigits(input: string): string {
  const isDigit = (codePoint: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(codePoint));
  const codePoints = Array.from(input, (character) => character.codePointAt(0)!).filter(isDigit);
  // Unicode encodes each script's digits consecutively, from zero.
  const getValue = (codePoint: number): number => (isDigit(codePoint - 1) ? (getValue(codePoint - 1) + 1) % 10 : 0);
  return codePoints.map(getValue).join('');
}

/** For display. Text shaping is quadratic in the length of a cluster, so this shortens those that no language has. */
export function limitClusters(text: string): string {
  return text.replace(/[^\0-\x7f]{11,}/g, (run) =>
    Array.from(splitGraphemes(run.replace(EXCESS_MARKS_PATTERN, '$1')), (cluster) =>
      cluster.length > MAX_CLUSTER_LENGTH
        ? cluster.slice(0, MAX_CLUSTER_LENGTH).replace(/[\ud800-\udbff]$/, '')
        : cluster,
    ).join(''),
  );
}

/** Removes surrounding blank lines and spaces, but keeps the indent of the first of several lines. */
export function trimKeepingIndent(text: string): string {
  const trimmedText = text.trim();
  if (!trimmedText.includes('\n')) return trimmedText;
  return text.slice(text.lastIndexOf('\n', text.search(/\S/)) + 1).trimEnd();
}

/** Letters whose case folding or base letter does not follow from `toLowerCase` and decomposition. */
const LETTER_FOLDS: Record<string, string> = { ß: 'ss', ς: 'σ', ı: 'i', ø: 'o', ł: 'l', đ: 'd', ħ: 'h' };

/** ASCII without the apostrophe, kana and unified Han: text that only needs lowercasing. */
const PLAIN_SEARCH_TEXT_PATTERN = /^[\n -&(-~、。\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff]*$/;

/** Folds case, width, apostrophes and Latin accents. Marks of other scripts distinguish words, so they stay. */
export function foldSearchText(text: string): string {
  if (PLAIN_SEARCH_TEXT_PATTERN.test(text)) return text.toLowerCase();
  // NFKC applies to width variants only: on all text it would also split the Thai vowel U+0E33.
  return limitClusters(text)
    .replace(/[\u00a0\u3000\uff01-\uff9f\uffe0-\uffe6]+/g, (variants) => variants.normalize('NFKC'))
    .toLowerCase()
    .normalize('NFD')
    .replace(/[ßςıøłđħ'‘’ʼ]/g, (letter) => LETTER_FOLDS[letter] ?? '')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC');
}

/** The grapheme count; for text past the UTF-16 cap, the proportionally larger count that the cap implies. */
export function measureText(text: string, limit: TextLimit): number {
  const graphemeCount = countGraphemes(text);
  if (text.length <= limit.maxCodeUnits) return graphemeCount;
  return Math.max(graphemeCount, Math.ceil((text.length * limit.maxGraphemes) / limit.maxCodeUnits));
}

export function exceedsLimit(text: string, limit: TextLimit): boolean {
  return text.length > limit.maxGraphemes && measureText(text, limit) > limit.maxGraphemes;
}

export function validateText(text: string, limit: TextLimit): TextValidity {
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) return 'blank';
  return exceedsLimit(text, limit) ? 'tooLong' : 'valid';
}

/** For previews: the result's clusters are limited, so its length is bounded. */
export function takeGraphemes(text: string, graphemeCount: number): string {
  if (text.length <= graphemeCount) return limitClusters(text);
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.push(grapheme) === graphemeCount) break;
  }
  return limitClusters(graphemes.join(''));
}

export function getNameInitials(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  return words.map((word) => takeGraphemes(word, 1).toUpperCase()).join('');
}
