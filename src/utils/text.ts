// Grapheme-aware measurement, truncation and normalization of user text.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import type { TextLimit } from '../types/limits';

export type TextValidity = 'valid' | 'blank' | 'tooLong';

export function normalizeIdentifier(input: string): string {
  return input.normalize('NFKC').trim().toLowerCase();
}

/** Folds case, width and Latin accents. Marks of other scripts distinguish words, so they stay. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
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
