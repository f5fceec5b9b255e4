// A chat's Media, Files and Links, by month.
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { RowFrame, RowList } from '../components/common/RowList';
import { PillRow, TogglePill } from '../components/common/TogglePill';
import { ChatMediaRowView } from '../components/media/ChatMediaRowView';
import { OlderHistoryNotice } from '../components/search/OlderHistoryNotice';
import { LAYOUT } from '../config/designTokens';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { buildChatMediaRows, CHAT_MEDIA_TABS, type ChatMediaTab } from '../domain/media/chatMediaRows';
import { useConversationQuery } from '../hooks/useMediaItems';
import type { ScreenProps } from '../types/routes';

const EMPTY_ICONS = { media: 'images-outline', files: 'document-outline', links: 'link-outline' } as const;

export function ChatMediaScreen({ route }: ScreenProps<'ChatMedia'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useAppTranslation();
  const { repository } = useAccountClient().messaging;
  const [tab, setTab] = useState<ChatMediaTab>('media');
  const messages = useConversationQuery(conversationId, repository.readStoredMessages);
  const hasMissingHistory = useConversationQuery(conversationId, repository.hasMissingHistory);
  const rows = useMemo(() => messages && buildChatMediaRows(messages, tab), [messages, tab]);
  const emptyText = t(tab === 'links' ? 'media.browser.linksEmpty' : 'media.sharedMediaEmpty');

  return (
    <DetailScreenLayout title={t('media.browser.title')}>
      <View style={styles.tabs}>
        <PillRow>
          {CHAT_MEDIA_TABS.map((name) => (
            <TogglePill
              key={name}
              label={t(name === 'media' ? 'media.browser.media' : `search.kinds.${name}`)}
              isSelected={name === tab}
              onPress={() => setTab(name)}
            />
          ))}
        </PillRow>
      </View>
      <RowList
        key={tab}
        testID="shared-media"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <RowFrame>
            <ChatMediaRowView row={item} />
          </RowFrame>
        )}
        ListEmptyComponent={rows ? <EmptyState icon={EMPTY_ICONS[tab]} text={emptyText} /> : <LoadingState />}
        ListFooterComponent={
          hasMissingHistory ? (
            <OlderHistoryNotice conversationIds={[conversationId]} text={t('media.browser.olderMissing')} />
          ) : null
        }
      />
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  tabs: { width: '100%', maxWidth: LAYOUT.maxContentWidth, alignSelf: 'center', paddingTop: 6 },
});
