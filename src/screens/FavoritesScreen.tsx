// The Favorites tab.
import { xor } from 'es-toolkit/array/xor';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { useMenuHandler } from '../components/common/MenuTarget';
import { RowFrame, RowList } from '../components/common/RowList';
import { SearchField } from '../components/common/SearchField';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { ThemedText } from '../components/common/ThemedText';
import { FavoriteCard } from '../components/favorites/FavoriteCard';
import { FavoritesLoader } from '../components/favorites/FavoritesLoader';
import { FilterPills, type FavoriteFilter } from '../components/favorites/FilterPills';
import { SelectionActions } from '../components/favorites/SelectionActions';
import { TagFilter } from '../components/favorites/TagFilter';
import { FileDropArea } from '../components/noteEditor/FileDropArea';
import { useFileImport } from '../components/noteEditor/useFileImport';
import { SharedNoteList } from '../components/sharedNotes/SharedNoteList';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../hooks/useAppNavigation';
import { useDismissal } from '../hooks/useDismissal';
import { useFavorites, useFavoriteSyncStatus } from '../hooks/useFavorites';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSharedNoteList } from '../hooks/useSharedNotes';
import { filterFavorites, listTags } from '../services/favorites/favoriteFilters';
import { createFavoriteEntry, findMatchingItems } from '../services/search/searchEntries';
import { parseSearchTerms } from '../utils/searchTerms';
import { ChatNotesScreen } from './ChatNotesScreen';
import { ImportNotesScreen } from './ImportNotesScreen';
import { NoteEditorScreen } from './NoteEditorScreen';
import { NoteHistoryScreen } from './NoteHistoryScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { SavedItemScreen } from './SavedItemScreen';
import { SharedNoteHistoryScreen } from './SharedNoteHistoryScreen';
import { SharedNoteScreen } from './SharedNoteScreen';

/** The routes load these through this module. With a second `import()` target, the editor would load at start-up. */
export const FAVORITE_DETAIL_SCREENS = {
  ChatNotesScreen,
  ImportNotesScreen,
  NoteEditorScreen,
  NoteHistoryScreen,
  RecentlyDeletedScreen,
  SavedItemScreen,
  SharedNoteHistoryScreen,
  SharedNoteScreen,
};

function RecentlyDeletedLink(): ReactNode {
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  return (
    useFavorites(({ listDeletedFavorites }) => listDeletedFavorites().length > 0) && (
      <RowFrame>
        <ActionButton
          isCompact
          variant="text"
          icon="trash-outline"
          label={t('favorites.deleted.title')}
          onPress={() => openDetail('RecentlyDeleted')}
        />
      </RowFrame>
    )
  );
}

function EmptyFavorites({ filter }: { filter: Exclude<FavoriteFilter, 'shared'> }): ReactNode {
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
      <RecentlyDeletedLink />
    </EmptyState>
  );
}

export function FavoritesScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { adapters, favorites, profile } = useAccountClient();
  const { openDetail } = useAppNavigation();
  const openId = useOpenDetail()?.params?.favoriteId;
  const [filter, setFilter] = useState<FavoriteFilter>('all');
  const [query, setQuery] = useState('');
  const [chosenTag, setChosenTag] = useState<string>();
  // `undefined` outside selection mode.
  const [checkedIds, setCheckedIds] = useState<string[]>();
  useDismissal(checkedIds !== undefined, () => setCheckedIds(undefined));
  const toggleChecked = useCallback((id: string) => setCheckedIds((ids = []) => xor(ids, [id])), [setCheckedIds]);

  // In the split view, the list must not delay a keystroke in the editor beside it.
  const allFavorites = useDeferredValue(useFavorites(({ listFavorites }) => listFavorites()));
  const deferredQuery = useDeferredValue(query);
  const { tags, tag, rows } = useMemo(() => {
    const candidates = allFavorites.filter(({ kind }) => filter === 'all' || kind === filter);
    const usedTags = listTags(candidates);
    const usedTag = usedTags.find((name) => name === chosenTag);
    return { tags: usedTags, tag: usedTag, rows: filterFavorites(candidates, deferredQuery, usedTag) };
  }, [allFavorites, filter, deferredQuery, chosenTag]);
  const sharedNotes = useDeferredValue(useSharedNoteList());
  const sharedRows = useMemo(
    () =>
      filter === 'shared'
        ? findMatchingItems(sharedNotes.map(createFavoriteEntry), parseSearchTerms(deferredQuery))
        : undefined,
    [filter, sharedNotes, deferredQuery],
  );

  /** Keeps the filters from hiding a favorite that is being added. */
  function revealKind(kind: FavoriteFilter): void {
    setFilter((currentFilter) => (currentFilter === kind ? kind : 'all'));
    setQuery('');
    setChosenTag(undefined);
    setCheckedIds(undefined);
  }

  function openNewNote(): void {
    revealKind('note');
    openDetail('NoteEditor', { favoriteId: adapters.generateId(), isNew: true });
  }

  const { addFiles, pickFiles } = useFileImport((attachment) => {
    revealKind('file');
    return favorites.saveFile(attachment, profile.store.getState().user!.displayName);
  });
  const openMenu = useMenuHandler(() => [
    { label: t('favorites.formats.image'), icon: 'image-outline', onSelect: () => pickFiles('image') },
    { label: t('favorites.formats.file'), icon: 'attach', onSelect: () => pickFiles('file') },
    { label: t('favorites.select'), icon: 'checkmark-circle-outline', onSelect: () => setCheckedIds([]) },
    { label: t('favorites.import.title'), icon: 'folder-open-outline', onSelect: () => openDetail('ImportNotes') },
    { label: t('favorites.deleted.title'), icon: 'trash-outline', onSelect: () => openDetail('RecentlyDeleted') },
  ]);

  const list = useMemo(() => {
    if ((sharedRows ?? rows).length === 0 && deferredQuery.trim())
      return <EmptyState icon="search-outline" text={t('favorites.noMatch', { query: deferredQuery.trim() })} />;
    if (filter === 'shared') return <SharedNoteList notes={sharedRows!} />;
    if (rows.length === 0) return <EmptyFavorites filter={filter} />;
    return (
      <RowList
        key={`${filter}/${tag}/${deferredQuery}`}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        ListFooterComponent={RecentlyDeletedLink}
        renderItem={({ item }) => (
          <FavoriteCard
            favorite={item}
            isOpen={item.id === openId}
            isChecked={checkedIds?.includes(item.id)}
            onToggleChecked={toggleChecked}
          />
        )}
      />
    );
  }, [t, rows, sharedRows, filter, tag, deferredQuery, openId, checkedIds, toggleChecked]);

  return (
    <TabScreenLayout
      title={t('common.tabs.Favorites')}
      actions={
        <>
          <IconButton
            icon="ellipsis-vertical"
            aria-haspopup="menu"
            label={t('favorites.listActions')}
            onPress={openMenu}
          />
          <IconButton variant="primary" icon="add" label={t('favorites.newNote')} onPress={openNewNote} />
        </>
      }
    >
      <FileDropArea onFiles={addFiles}>
        {checkedIds ? (
          <SelectionActions
            items={rows.filter(({ id }) => checkedIds.includes(id))}
            onSelectAll={() => setCheckedIds(rows.map(({ id }) => id))}
            onClose={() => setCheckedIds(undefined)}
          />
        ) : (
          <SearchField label={t('favorites.search')} value={query} onChangeText={setQuery} />
        )}
        <FilterPills selectedFilter={filter} onSelect={setFilter} />
        <TagFilter tags={tags} selectedTag={tag} onSelect={setChosenTag} />
        <FavoritesLoader>{list}</FavoritesLoader>
      </FileDropArea>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({ hint: { maxWidth: 280, textAlign: 'center' } });
