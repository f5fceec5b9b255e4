// The user's latest calls, newest first.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RecentCallRow } from '../components/calls/RecentCallRow';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { RowFrame, RowList } from '../components/common/RowList';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { isCallLive, type CallRecord } from '../domain/call/call';
import { useIsOnline } from '../hooks/useIsOnline';
import { subscribeToRecentCalls } from '../services/calls/callQueries';

function RecentCallList(): ReactNode {
  const { t } = useAppTranslation();
  const client = useAccountClient();
  const isOnline = useIsOnline();
  const chats = useStore(client.messaging.chatList, (state) => state.chats);
  const [calls, setCalls] = useState<CallRecord[]>();
  useEffect(() => subscribeToRecentCalls(client, setCalls), [client]);

  if (!calls)
    return isOnline ? <LoadingState /> : <EmptyState icon="cloud-offline-outline" text={t('calls.recent.offline')} />;
  const rows = calls.flatMap((call) => {
    const chat = chats.get(call.conversationId);
    return chat && !isCallLive(call) ? { call, chat } : [];
  });
  if (rows.length === 0) return <EmptyState icon="call-outline" text={t('calls.recent.empty')} />;
  return (
    <RowList
      data={rows}
      keyExtractor={({ call }) => call.id}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <RowFrame>
          <RecentCallRow {...item} />
        </RowFrame>
      )}
    />
  );
}

export function RecentCallsScreen(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <DetailScreenLayout title={t('calls.recent.title')}>
      <RecentCallList />
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: 8 } });
