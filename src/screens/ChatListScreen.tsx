// The Chats tab.
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChatRow } from '../components/chats/ChatRow';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { RowList } from '../components/common/RowList';
import { SearchField } from '../components/common/SearchField';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { useAccountClient } from '../context/AccountContext';
import { useAppNavigation, useOpenDetail } from '../hooks/useAppNavigation';
import { useChatMenuItems } from '../hooks/useChatMenuItems';
import { useDeviceStatus } from '../hooks/useDeviceStatus';
import { foldSearchText } from '../utils/text';

function EmptyChatList({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const hasSynced = useStore(useAccountClient().messaging.chatList, (state) => state.hasSynced);
  const isOnline = useDeviceStatus('isOnline');
  if (!hasSynced)
    return isOnline ? <LoadingState /> : <EmptyState icon="cloud-offline-outline" text={t('chats.firstSyncOffline')} />;
  if (query) return <EmptyState icon="search-outline" text={t('chats.noMatch', { query })} />;
  return (
    <EmptyState icon="chatbubbles-outline" text={t('chats.empty')}>
      <ActionButton isCompact label={t('chats.findPeople')} onPress={() => openTab('Contacts')} />
    </EmptyState>
  );
}

function ChatRows({ query }: { query: string }): ReactNode {
  const listedChats = useStore(useAccountClient().messaging.chatList, (state) => state.listedChats);
  const selectedId = useOpenDetail()?.params?.conversationId;
  const getMenuItems = useChatMenuItems();
  const chats = useMemo(() => {
    const foldedQuery = foldSearchText(query);
    return query ? listedChats.filter((chat) => foldSearchText(chat.title).includes(foldedQuery)) : listedChats;
  }, [listedChats, query]);

  if (chats.length === 0) return <EmptyChatList query={query} />;
  return (
    <RowList
      data={chats}
      keyExtractor={(chat) => chat.id}
      renderItem={({ item }) => <ChatRow chat={item} isSelected={item.id === selectedId} getMenuItems={getMenuItems} />}
    />
  );
}

export function ChatListScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <TabScreenLayout title={t('common.tabs.Chats')}>
      <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      <ChatRows query={query.trim()} />
    </TabScreenLayout>
  );
}
