// Searches this device for a query and shows the results, or the loading, empty or error state.
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { getChatTitle } from '../../i18n/profileText';
import { findMatchingItems } from '../../services/search/searchEntries';
import { foldSearchText } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { EmptyState, LoadingState } from '../common/EmptyState';
import { OlderHistoryNotice } from './OlderHistoryNotice';
import { ResultList } from './ResultList';

interface SearchResultsProps {
  /** While it is blank, the index is built and nothing is shown. */
  query: string;
  /** Limits the search to this chat's messages. */
  conversationId?: string;
}

export function SearchResults({ query, conversationId }: SearchResultsProps): ReactNode {
  const { t } = useAppTranslation();
  const { status, messages, favorites, incompleteIds, rebuildIndex } = useSearchIndex(conversationId);
  const listedChats = useStore(useAccountClient().messaging.chatList, (state) => state.listedChats);
  const foldedQuery = foldSearchText(query.trim());
  const chats = useMemo(
    () =>
      conversationId ? [] : listedChats.map((item) => ({ item, foldedText: foldSearchText(getChatTitle(item, t)) })),
    [conversationId, listedChats, t],
  );
  const matches = useMemo(
    () =>
      foldedQuery !== '' && {
        chats: findMatchingItems(chats, foldedQuery),
        favorites: findMatchingItems(favorites, foldedQuery),
        messages: findMatchingItems(messages, foldedQuery),
      },
    [chats, favorites, messages, foldedQuery],
  );

  if (!matches) return null;
  if (status === 'failed') {
    return (
      <EmptyState icon="alert-circle-outline" text={t('common.errors.unexpected')}>
        <ActionButton isCompact label={t('common.tryAgain')} onPress={() => rebuildIndex()} />
      </EmptyState>
    );
  }
  const hasMatches = Object.values(matches).some((items) => items.length > 0);
  return (
    <>
      {incompleteIds.length > 0 && <OlderHistoryNotice conversationIds={incompleteIds} />}
      {hasMatches && <ResultList matches={matches} foldedQuery={foldedQuery} isChatScoped={Boolean(conversationId)} />}
      {!hasMatches && status === 'loading' && <LoadingState />}
      {!hasMatches && status === 'ready' && (
        <EmptyState icon="search-outline" text={t('search.noMatch', { query: query.trim() })} />
      )}
    </>
  );
}
