// A conversation's messages, or its loading, offline or empty state.
import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMessageWindow } from '../../hooks/useMessageWindow';
import { useScrollMemory } from '../../hooks/useScrollMemory';
import { EmptyState, LoadingState } from '../common/EmptyState';
import { MessageList } from './MessageList';
import { OpenMessageContext } from './openMessageContext';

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
    <View style={styles.history}>
      <OpenMessageContext value={jumpToMessage}>{renderContent()}</OpenMessageContext>
    </View>
  );
});

const styles = StyleSheet.create({ history: { flex: 1 } });
