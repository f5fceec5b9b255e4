// The Chats tab.
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { ChatFilterPills } from '../components/chats/ChatFilterPills';
import { ChatRow } from '../components/chats/ChatRow';
import { NewChatButton } from '../components/chats/NewChatButton';
import { useChatMenuItems } from '../components/chats/useChatMenuItems';
import { ActionButton } from '../components/common/ActionButton';
import { createLazyComponent } from '../components/common/createLazyComponent';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { RowList } from '../components/common/RowList';
import { focusTopScreen } from '../components/common/screenFocus';
import { SearchField } from '../components/common/SearchField';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { useConversationPreload } from '../components/conversation/useConversationPreload';
import { FileDropZone } from '../components/media/FileDropZone';
import { usePersonalLinkSheet } from '../components/people/usePersonalLinkSheet';
import { useAccountClient, useNavigationStore } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { Chat } from '../domain/conversation/conversation';
import { matchesChatFilter, type ChatFilter } from '../domain/conversation/conversationRules';
import { hasSearchFilter, type SearchFilters } from '../domain/message/searchFilters';
import { getOpenDetail, useAppNavigation } from '../hooks/useAppNavigation';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsSplitView } from '../hooks/useIsSplitView';
import type { NavigationState } from '../stores/navigationStore';

const GlobalSearchResults = createLazyComponent(async () => (await import('./ChatSearchScreen')).GlobalSearchResults);

function FirstSyncStatus(): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useIsOnline();
  return isOnline ? <LoadingState /> : <EmptyState icon="cloud-offline-outline" text={t('chats.firstSyncOffline')} />;
}

function EmptyChatList(): ReactNode {
  const { t } = useAppTranslation();
  const { openTab } = useAppNavigation();
  const openPersonalLink = usePersonalLinkSheet();
  return (
    <EmptyState icon="chatbubbles-outline" text={t('chats.empty')}>
      <ActionButton isCompact label={t('chats.findPeople')} onPress={() => openTab('Contacts')} />
      <ActionButton
        isCompact
        variant="secondary"
        icon="qr-code-outline"
        label={t('invitations.invite')}
        onPress={openPersonalLink}
      />
    </EmptyState>
  );
}

const selectOpenChatId = ({ location }: NavigationState): string | undefined =>
  getOpenDetail(location.stacks.Chats)?.params?.conversationId;

/** Opening a chat renders two rows, and not the list with its layout passes. */
function SelectableChatRow(props: Omit<ComponentProps<typeof ChatRow>, 'isSelected'>): ReactNode {
  const isSelected = useStore(
    useNavigationStore(),
    (state) => state.paneCount > 1 && selectOpenChatId(state) === props.chat.id,
  );
  return (
    <FileDropZone conversationId={props.chat.id}>
      <ChatRow {...props} isSelected={isSelected} />
    </FileDropZone>
  );
}

/** Scrolls by the shortest distance that shows the whole row. */
function revealChatRow(list: FlashListRef<Chat>, conversationId: string | undefined): void {
  const index = list.props.data!.findIndex(({ id }) => id === conversationId);
  const row = index < 0 ? undefined : list.getLayout(index);
  if (!row) return;
  const offset = list.getAbsoluteLastScrollOffset();
  const isBelow = row.y + row.height > offset + list.getWindowSize().height;
  if (isBelow || row.y < offset) void list.scrollToIndex({ index, viewPosition: isBelow ? 1 : 0 });
}

function ChatRows({ filter }: { filter: ChatFilter }): ReactNode {
  const { t } = useAppTranslation();
  const { chatList } = useAccountClient().messaging;
  const listedChats = useStore(chatList, (state) => state.listedChats);
  const hasSynced = useStore(chatList, (state) => state.hasSynced);
  const isSplitView = useIsSplitView();
  const getMenuItems = useChatMenuItems();
  const navigationStore = useNavigationStore();
  // Reading the open chat does not remove its row from under the pointer.
  const retainedId = useStore(navigationStore, (state) => (filter === 'unread' ? selectOpenChatId(state) : undefined));
  const chats = useMemo(
    () => listedChats.filter((chat) => chat.id === retainedId || matchesChatFilter(chat, filter)),
    [listedChats, filter, retainedId],
  );
  const renderRow = useCallback<ListRenderItem<Chat>>(
    ({ item }) => <SelectableChatRow chat={item} getMenuItems={getMenuItems} />,
    [getMenuItems],
  );
  const listRef = useRef<FlashListRef<Chat>>(null);
  useEffect(
    () =>
      navigationStore.subscribe((state, previousState) => {
        const openId = selectOpenChatId(state);
        if (listRef.current && state.paneCount > 1 && openId !== selectOpenChatId(previousState))
          revealChatRow(listRef.current, openId);
      }),
    [navigationStore],
  );

  if (chats.length === 0 && !hasSynced) return <FirstSyncStatus />;
  if (listedChats.length === 0) return <EmptyChatList />;
  if (chats.length === 0) return <EmptyState icon="chatbubbles-outline" text={t(`chats.emptyFilters.${filter}`)} />;
  return (
    <RowList
      key={filter}
      ref={listRef}
      data={chats}
      keyExtractor={(chat) => chat.id}
      contentContainerStyle={isSplitView ? undefined : styles.aboveButton}
      ListFooterComponent={hasSynced ? undefined : FirstSyncStatus}
      renderItem={renderRow}
    />
  );
}

export function ChatListScreen(): ReactNode {
  const { t } = useAppTranslation();
  const isSplitView = useIsSplitView();
  const navigationStore = useNavigationStore();
  const [filter, setFilter] = useState<ChatFilter>('all');
  const [query, setQuery] = useState('');
  // Set from the field's focus until the search is closed, so the index is built before the first character.
  const [searchFilters, setSearchFilters] = useState<SearchFilters>();
  const showsResults = query.trim() !== '' || hasSearchFilter(searchFilters);
  const isSearchIdle = searchFilters !== undefined && !showsResults;
  useConversationPreload();
  const openSearch = (): void => setSearchFilters((filters) => filters ?? {});
  useEffect(() => {
    if (!isSearchIdle) return;
    return navigationStore.subscribe((state, previousState) => {
      if (selectOpenChatId(state) && selectOpenChatId(state) !== selectOpenChatId(previousState))
        setSearchFilters(undefined);
    });
  }, [navigationStore, isSearchIdle]);

  /** The Tab key passes through the search field, and must still be able to reach the list's filters. */
  const closeIdleSearch: ViewProps['onFocus'] = ({ target }) => {
    if ((target as unknown as Partial<Element>).matches?.(':focus-visible')) setSearchFilters(undefined);
  };

  function closeSearch(): void {
    setQuery('');
    setSearchFilters(undefined);
    Keyboard.dismiss();
    focusTopScreen();
  }

  return (
    <TabScreenLayout title={t('common.tabs.Chats')} actions={isSplitView && <NewChatButton />}>
      <SearchField
        label={t('common.search')}
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          openSearch();
        }}
        onEscape={closeSearch}
        onFocus={openSearch}
        trailing={
          searchFilters && (
            <IconButton
              icon="close-circle"
              iconSize={18}
              tone="secondary"
              label={t('common.clear')}
              onPress={closeSearch}
            />
          )
        }
      />
      {searchFilters ? (
        <GlobalSearchResults query={query} filters={searchFilters} onFiltersChange={setSearchFilters} />
      ) : (
        <ChatFilterPills selectedFilter={filter} onSelect={setFilter} />
      )}
      {!showsResults && (
        <View style={styles.rows} onFocus={closeIdleSearch}>
          <ChatRows filter={filter} />
        </View>
      )}
      {!isSplitView && !showsResults && <NewChatButton isFloating />}
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 }, aboveButton: { paddingBottom: 76 } });
