// Searches this device for a query and shows the filters and the results, or the loading, empty or error state.
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getSearchableName } from '../../domain/account/contactLinks';
import { hasSearchFilter, type SearchFilters } from '../../domain/message/searchFilters';
import { useContactEntries } from '../../hooks/useContactEntries';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { getChatTitle } from '../../i18n/profileText';
import { findMatchingItems } from '../../services/search/searchEntries';
import { parseSearchTerms } from '../../utils/searchTerms';
import { foldSearchText } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { EmptyState, LoadingState } from '../common/EmptyState';
import { OlderHistoryNotice } from './OlderHistoryNotice';
import { ResultList } from './ResultList';
import type { SearchMatches } from './resultRows';
import { SearchFilterBar } from './SearchFilterBar';
import { useMessageMatches } from './useMessageMatches';

const NO_OTHER_MATCHES = { chats: [], contacts: [], favorites: [] };

interface SearchResultsProps {
  /** While it is blank and no filter is set, the index is built and no result is shown. */
  query: string;
  /** Limits the search to this chat's messages. */
  conversationId?: string;
  /** With any of these set, only messages are found. */
  filters: SearchFilters;
  onFiltersChange(filters: SearchFilters): void;
}

function MatchList({ query, conversationId, filters }: SearchResultsProps): ReactNode {
  const { t } = useAppTranslation();
  const { status, messages, favorites, incompleteIds, rebuildIndex } = useSearchIndex(conversationId);
  const listedChats = useStore(useAccountClient().messaging.chatList, (state) => state.listedChats);
  const profiles = useContactEntries().contact;
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const chats = useMemo(
    () => listedChats.map((item) => ({ item, foldedText: foldSearchText(getChatTitle(item, t)) })),
    [listedChats, t],
  );
  const contacts = useMemo(
    () => profiles.map((item) => ({ item, foldedText: foldSearchText(getSearchableName(item)) })),
    [profiles],
  );
  const otherMatches = useMemo(() => {
    if (hasSearchFilter(filters) || terms.length === 0 || conversationId) return NO_OTHER_MATCHES;
    const matchingChats = findMatchingItems(chats, terms);
    const listedPeerIds = new Set(matchingChats.map(({ peer }) => peer?.id));
    return {
      chats: matchingChats,
      contacts: findMatchingItems(contacts, terms).filter(({ id }) => !listedPeerIds.has(id)),
      favorites: findMatchingItems(favorites, terms),
    };
  }, [chats, contacts, favorites, terms, filters, conversationId]);
  const messageMatches = useMessageMatches(messages, terms, filters);
  const matches = useMemo(
    (): SearchMatches => ({ ...otherMatches, messages: messageMatches }),
    [otherMatches, messageMatches],
  );

  if (query.trim() === '' && !hasSearchFilter(filters)) return null;
  if (status === 'failed') {
    return (
      <EmptyState icon="alert-circle-outline" text={t('common.errors.unexpected')}>
        <ActionButton isCompact label={t('common.tryAgain')} onPress={() => rebuildIndex()} />
      </EmptyState>
    );
  }
  const hasMatches = Object.values(matches).some((items) => items.length > 0);
  const unsearchedIds = incompleteIds.filter((id) => id === (filters.conversationId ?? id));
  const emptyText = hasSearchFilter(filters) ? t('search.noFilterMatch') : t('search.noMatch', { query: query.trim() });
  return (
    <>
      {unsearchedIds.length > 0 && <OlderHistoryNotice conversationIds={unsearchedIds} />}
      {hasMatches && (
        <ResultList matches={matches} terms={terms} filters={filters} isChatScoped={Boolean(conversationId)} />
      )}
      {status === 'loading' && <LoadingState />}
      {!hasMatches && status === 'ready' && <EmptyState icon="search-outline" text={emptyText} />}
    </>
  );
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  return (
    <>
      <SearchFilterBar scopeId={props.conversationId} filters={props.filters} onChange={props.onFiltersChange} />
      <MatchList {...props} />
    </>
  );
}
