// Splits a query into terms that must all occur in a text, in any order.
import { uniq } from 'es-toolkit/array/uniq';
import { foldSearchText } from './text';

/** Punctuation, except in `3.14`, `#tag` and `@handle`. */
const SEPARATOR_PATTERN = /(?![#@])(?:(?<!\d)\p{P}|\p{P}(?!\d))/u;

/** Each term is folded, and matches as a substring, so scripts without spaces need no segmentation. */
export function parseSearchTerms(query: string): string[] {
  const tokens = foldSearchText(query).match(/\S+/g) ?? [];
  return uniq(
    tokens.flatMap((token) => {
      const parts = token.split(SEPARATOR_PATTERN).filter(Boolean);
      // In `:)` or `5%`, the punctuation is what the user is looking for.
      return /^[ -~]?$/.test(parts.join('')) ? token : parts;
    }),
  );
}

export function hasAllTerms(foldedText: string, terms: string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

export function filterByQuery<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
  const terms = parseSearchTerms(query);
  return terms.length === 0 ? items : items.filter((item) => hasAllTerms(foldSearchText(getText(item)), terms));
}
