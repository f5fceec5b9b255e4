// A conversation's messages with their pin and selection bars, or its loading, offline or empty state.
import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useConversationStore } from '../../context/ConversationContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMessageWindow } from '../../hooks/useMessageWindow';
import { useScrollMemory } from '../../hooks/useScrollMemory';
import { useUnseenMentions } from '../../hooks/useUnseenMentions';
import { EmptyState, LoadingState } from '../common/EmptyState';
import { PlainView } from '../common/plainElements';
import { MessageList } from './MessageList';
import { OpenMessageContext } from './openMessageContext';
import { PinnedMessageBar } from './PinnedMessageBar';
import { SelectionBar } from './SelectionBar';

interface ConversationHistoryProps {
  conversationId: string;
  isGroup: boolean;
  isMember: boolean;
  /** Opens the list at this message instead of the unread divider. */
  targetMessageId?: string;
}

export const ConversationHistory = memo(function ConversationHistory({
  conversationId,
  isGroup,
  isMember,
  targetMessageId,
}: ConversationHistoryProps): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useIsOnline();
  const { chatList } = useAccountClient().messaging;
  const pinnedIds = useStore(chatList, ({ chats }) => chats.get(conversationId)?.pinnedMessageIds);
  const isSelecting = useStore(useConversationStore(), ({ selectedIds }) => selectedIds.length > 0);
  const unseenMentions = useUnseenMentions(conversationId);
  const scrollMemory = useScrollMemory(conversationId, !targetMessageId);
  const messageId = targetMessageId ?? scrollMemory.restoredAnchor?.messageId;
  const view = useMessageWindow(
    conversationId,
    messageId ? { kind: 'message', messageId } : { kind: 'unread' },
    targetMessageId,
  );
  const { state, jumpToAnchor } = view;
  const jumpToMessage = useCallback(
    (messageId: string) => jumpToAnchor({ kind: 'message', messageId }),
    [jumpToAnchor],
  );

  function renderContent(): ReactNode {
    if (state.messages.length > 0)
      return (
        <MessageList
          key={view.jumpCount}
          conversationId={conversationId}
          view={view}
          scrollMemory={scrollMemory}
          unseenMentions={unseenMentions}
          isGroup={isGroup}
        />
      );
    if (state.status === 'downloading')
      return isOnline ? <LoadingState /> : <EmptyState icon="cloud-offline-outline" text={t('chats.historyOffline')} />;
    return (
      state.status === 'ready' &&
      isMember && <EmptyState icon="chatbubble-ellipses-outline" text={t('chats.conversationEmpty')} />
    );
  }

  return (
    <OpenMessageContext value={jumpToMessage}>
      {pinnedIds?.[0] !== undefined && (
        <PlainView style={styles.pinFrame}>
          <PinnedMessageBar conversationId={conversationId} pinnedIds={pinnedIds} isMember={isMember} />
        </PlainView>
      )}
      <PlainView style={styles.history}>{renderContent()}</PlainView>
      {isSelecting && <SelectionBar messages={state.messages} />}
    </OpenMessageContext>
  );
});

const styles = StyleSheet.create({ history: { flex: 1 }, pinFrame: { minHeight: 50 } });
