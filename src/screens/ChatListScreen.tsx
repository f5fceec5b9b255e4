// The Chats tab.
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChatRow } from '../components/chats/ChatRow';
import { ActionButton } from '../components/common/ActionButton';
import { createLazyComponent } from '../components/common/createLazyComponent';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { RowList } from '../components/common/RowList';
import { focusTopScreen } from '../components/common/screenFocus';
import { SearchField } from '../components/common/SearchField';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { FileDropZone } from '../components/media/FileDropZone';
import { useAccountClient, useNavigationStore } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { Chat } from '../domain/conversation/conversation';
import { getOpenDetail, useAppNavigation } from '../hooks/useAppNavigation';
import { useChatMenuItems } from '../hooks/useChatMenuItems';
import { useIsOnline } from '../hooks/useIsOnline';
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
  return (
    <EmptyState icon="chatbubbles-outline" text={t('chats.empty')}>
      <ActionButton isCompact label={t('chats.findPeople')} onPress={() => openTab('Contacts')} />
    </EmptyState>
  );
}

const selectOpenChatId = ({ location }: NavigationState): string | undefined =>
  getOpenDetail(location.stacks.Chats)?.params?.conversationId;

/** Opening a chat renders two rows, and not the list with its layout passes. */
function SelectableChatRow(props: Omit<ComponentProps<typeof ChatRow>, 'isSelected'>): ReactNode {
  const isSelected = useStore(useNavigationStore(), (state) => selectOpenChatId(state) === props.chat.id);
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

function ChatRows(): ReactNode {
  const { chatList } = useAccountClient().messaging;
  const chats = useStore(chatList, (state) => state.listedChats);
  const hasSynced = useStore(chatList, (state) => state.hasSynced);
  const getMenuItems = useChatMenuItems();
  const navigationStore = useNavigationStore();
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

  if (chats.length === 0) return hasSynced ? <EmptyChatList /> : <FirstSyncStatus />;
  return (
    <RowList
      ref={listRef}
      data={chats}
      keyExtractor={(chat) => chat.id}
      ListFooterComponent={hasSynced ? undefined : FirstSyncStatus}
      renderItem={({ item }) => <SelectableChatRow chat={item} getMenuItems={getMenuItems} />}
    />
  );
}

export function ChatListScreen(): ReactNode {
  const { t } = useAppTranslation();
  const [query, setQuery] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const hasQuery = query.trim() !== '';
  return (
    <TabScreenLayout title={t('common.tabs.Chats')}>
      <SearchField
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
        onEscape={focusTopScreen}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
      />
      {/* Mounted on focus, so the index is built before the first character. */}
      {(hasQuery || isFieldFocused) && <GlobalSearchResults query={query} />}
      {!hasQuery && <ChatRows />}
    </TabScreenLayout>
  );
}
