// The Chats tab.
import { createContext, use, useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChatRow } from '../components/chats/ChatRow';
import { ActionButton } from '../components/common/ActionButton';
import { createLazyComponent } from '../components/common/createLazyComponent';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { LocalStateGate } from '../components/common/LocalStateGate';
import { RowList } from '../components/common/RowList';
import { SearchField } from '../components/common/SearchField';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../hooks/useAppNavigation';
import { useChatMenuItems } from '../hooks/useChatMenuItems';
import { useDeviceStatus } from '../hooks/useDeviceStatus';

const GlobalSearchResults = createLazyComponent(async () => (await import('./ChatSearchScreen')).GlobalSearchResults);

function FirstSyncStatus(): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useDeviceStatus('isOnline');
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

/** Opening a chat renders two rows through this context, and not the list with its layout passes. */
const SelectedIdContext = createContext<unknown>(undefined);

function SelectedIdProvider({ children }: PropsWithChildren): ReactNode {
  return <SelectedIdContext value={useOpenDetail()?.params?.conversationId}>{children}</SelectedIdContext>;
}

function SelectableChatRow(props: Omit<ComponentProps<typeof ChatRow>, 'isSelected'>): ReactNode {
  return <ChatRow {...props} isSelected={use(SelectedIdContext) === props.chat.id} />;
}

function ChatRows(): ReactNode {
  const { chatList } = useAccountClient().messaging;
  const chats = useStore(chatList, (state) => state.listedChats);
  const hasSynced = useStore(chatList, (state) => state.hasSynced);
  const getMenuItems = useChatMenuItems();

  if (chats.length === 0) return hasSynced ? <EmptyChatList /> : <FirstSyncStatus />;
  return (
    <SelectedIdProvider>
      <RowList
        data={chats}
        keyExtractor={(chat) => chat.id}
        ListFooterComponent={hasSynced ? undefined : FirstSyncStatus}
        renderItem={({ item }) => <SelectableChatRow chat={item} getMenuItems={getMenuItems} />}
      />
    </SelectedIdProvider>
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
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
      />
      {/* Mounted on focus, so the index is built before the first character. */}
      {(hasQuery || isFieldFocused) && (
        <LocalStateGate>
          <GlobalSearchResults query={query} />
        </LocalStateGate>
      )}
      {!hasQuery && <ChatRows />}
    </TabScreenLayout>
  );
}
