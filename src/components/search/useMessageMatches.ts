// The messages that match a search. In a long history, a keystroke's render scans only the newest ones.
import { useDeferredValue, useMemo } from 'react';
import type { Message } from '../../domain/message/message';
import { hasSearchFilter, matchesSearchFilters, type SearchFilters } from '../../domain/message/searchFilters';
import type { SortedEntries } from '../../services/search/entryOrder';
import { findMatchingItems } from '../../services/search/searchEntries';

/** An engine without a JIT scans this many in about 5 ms. */
const ENTRIES_PER_SCAN = 20_000;
/** More than a viewport shows. */
const MIN_FIRST_MATCH_COUNT = 20;

function findMessages(entries: SortedEntries, terms: string[], filters: SearchFilters): Message[] {
  const messages = findMatchingItems(entries, terms);
  return hasSearchFilter(filters) ? messages.filter((message) => matchesSearchFilters(message, filters)) : messages;
}

/** Newest first. A deferred render appends the older matches. */
export function useMessageMatches(entries: SortedEntries, terms: string[], filters: SearchFilters): Message[] {
  const firstScan = useMemo(() => {
    let messages: Message[] = [];
    let endIndex = terms.length > 0 || hasSearchFilter(filters) ? 0 : entries.length;
    for (; endIndex < entries.length && messages.length < MIN_FIRST_MATCH_COUNT; endIndex += ENTRIES_PER_SCAN)
      messages = messages.concat(findMessages(entries.slice(endIndex, endIndex + ENTRIES_PER_SCAN), terms, filters));
    return { messages, endIndex };
  }, [entries, terms, filters]);
  const scansRest = useDeferredValue(terms) === terms && firstScan.endIndex < entries.length;
  return useMemo(() => {
    const { messages, endIndex } = firstScan;
    return scansRest ? messages.concat(findMessages(entries.slice(endIndex), terms, filters)) : messages;
  }, [scansRest, firstScan, entries, terms, filters]);
}
