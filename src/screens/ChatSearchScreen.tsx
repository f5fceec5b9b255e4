// Search within one chat.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissingChat } from '../components/chats/MissingChat';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState } from '../components/common/EmptyState';
import { RowFrame } from '../components/common/RowList';
import { SearchField } from '../components/common/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { useAppTranslation } from '../context/TranslationContext';
import { hasSearchFilter, type SearchFilters } from '../domain/message/searchFilters';
import { useChat } from '../hooks/useChat';
import { getChatTitle } from '../i18n/profileText';
import type { ScreenProps } from '../types/routes';

/** The Chats tab loads this through this module. With a second `import()` target, search would load at start-up. */
export const GlobalSearchResults = SearchResults;

export function ChatSearchScreen({ route }: ScreenProps<'ChatSearch'>): ReactNode {
  const { t } = useAppTranslation();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const chat = useChat(route.params.conversationId);
  if (!chat) return <MissingChat />;
  return (
    <DetailScreenLayout title={getChatTitle(chat, t)}>
      <RowFrame>
        <SearchField
          autoFocus
          label={t('search.chatLabel')}
          value={query}
          onChangeText={setQuery}
          boxStyle={styles.field}
        />
      </RowFrame>
      <SearchResults query={query} conversationId={chat.id} filters={filters} onFiltersChange={setFilters} />
      {query.trim() === '' && !hasSearchFilter(filters) && (
        <EmptyState icon="search-outline" text={t('search.chatHint')} />
      )}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: 0, marginTop: 8, marginBottom: 0 } });
