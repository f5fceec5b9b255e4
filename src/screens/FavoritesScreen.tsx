// The Favorites tab.
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { RowList } from '../components/common/RowList';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { ThemedText } from '../components/common/ThemedText';
import { FavoriteCard } from '../components/favorites/FavoriteCard';
import { FavoritesLoader } from '../components/favorites/FavoritesLoader';
import { FilterPills, type FavoriteFilter } from '../components/favorites/FilterPills';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../hooks/useAppNavigation';
import { useFavorites, useFavoriteSyncStatus } from '../hooks/useFavorites';
import { useIsOnline } from '../hooks/useIsOnline';
import { NoteEditorScreen } from './NoteEditorScreen';
import { SavedItemScreen } from './SavedItemScreen';

/** The routes load these through this module. With a second `import()` target, Markdown would load at start-up. */
export const FAVORITE_DETAIL_SCREENS = { NoteEditorScreen, SavedItemScreen };

function EmptyFavorites({ filter }: { filter: FavoriteFilter }): ReactNode {
  const { t } = useAppTranslation();
  const hasSynced = useFavoriteSyncStatus('hasSynced');
  const isOnline = useIsOnline();
  if (!hasSynced) {
    return isOnline ? (
      <LoadingState />
    ) : (
      <EmptyState icon="cloud-offline-outline" text={t('favorites.firstSyncOffline')} />
    );
  }
  return (
    <EmptyState icon="bookmark-outline" text={t('favorites.empty')}>
      <ThemedText variant="help" tone="secondary" style={styles.hint}>
        {t(`favorites.emptyHints.${filter}`)}
      </ThemedText>
    </EmptyState>
  );
}

function FavoriteRows({ filter }: { filter: FavoriteFilter }): ReactNode {
  // In the split view, the list must not delay a keystroke in the editor beside it.
  const favorites = useDeferredValue(useFavorites(({ listFavorites }) => listFavorites()));
  const selectedId = useOpenDetail()?.params?.favoriteId;
  return useMemo(() => {
    const rows = favorites.filter(({ kind }) => filter === 'all' || kind === filter);
    if (rows.length === 0) return <EmptyFavorites filter={filter} />;
    return (
      <RowList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <FavoriteCard favorite={item} isSelected={item.id === selectedId} />}
      />
    );
  }, [favorites, filter, selectedId]);
}

export function FavoritesScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { adapters } = useAccountClient();
  const { openDetail } = useAppNavigation();
  const [filter, setFilter] = useState<FavoriteFilter>('all');

  function openNewNote(): void {
    if (filter !== 'note') setFilter('all');
    openDetail('NoteEditor', { favoriteId: adapters.generateId(), isNew: true });
  }

  return (
    <TabScreenLayout
      title={t('common.tabs.Favorites')}
      actions={<IconButton variant="primary" icon="add" label={t('favorites.newNote')} onPress={openNewNote} />}
    >
      <FilterPills selectedFilter={filter} onSelect={setFilter} />
      <FavoritesLoader>
        <FavoriteRows key={filter} filter={filter} />
      </FavoritesLoader>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({ hint: { maxWidth: 280, textAlign: 'center' } });
