// Grapheme-aware measurement, truncation and normalization of user text.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextLimit {
  maxGraphemes: number;
  /** For validators that cannot count graphemes. */
  maxCodeUnits: number;
}

export type TextValidity = 'valid' | 'blank' | 'tooLong';

export function normalizeIdentifier(input: string): string {
  return input.normalize('NFKC').trim().toLowerCase();
}

/** Letters whose case folding or base letter does not follow from `toLowerCase` and decomposition. */
const LETTER_FOLDS: Record<string, string> = { ß: 'ss', ς: 'σ', ı: 'i', ø: 'o', ł: 'l', đ: 'd', ħ: 'h' };

/** Folds case, width and Latin accents. Marks of other scripts distinguish words, so they stay. */
export function foldSearchText(text: string): string {
  if (/^[\n -~]*$/.test(text)) return text.toLowerCase();
  // NFKC applies to width variants only: on all text it would also split the Thai vowel U+0E33.
  return text
    .replace(/[\u00a0\u3000\uff01-\uff9f\uffe0-\uffe6]+/g, (variants) => variants.normalize('NFKC'))
    .toLowerCase()
    .normalize('NFD')
    .replace(/[ßςıøłđħ]/g, (letter) => LETTER_FOLDS[letter]!)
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
  if (text.trim() === '') return 'blank';
  return exceedsLimit(text, limit) ? 'tooLong' : 'valid';
}

export function takeGraphemes(text: string, graphemeCount: number): string {
  if (text.length <= graphemeCount) return text;
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.push(grapheme) === graphemeCount) break;
  }
  return graphemes.join('');
}

export function getNameInitials(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  return words.map((word) => takeGraphemes(word, 1).toUpperCase()).join('');
}
