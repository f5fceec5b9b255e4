// A conversation's messages, or its loading, offline or empty state.
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useConversationMessages } from '../../hooks/useConversationMessages';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useMessageJump } from '../../hooks/useMessageJump';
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
  const { t } = useTranslation();
  const { messaging } = useAccountClient();
  const isOnline = useDeviceStatus('isOnline');
  const { messages, isLoaded, hasSynced, hasOlder } = useConversationMessages({ id: conversationId, isMember });
  const { jumpCount, highlightedId, jumpToMessage } = useMessageJump(conversationId);
  const [isTargetLoaded, setIsTargetLoaded] = useState(!targetMessageId);
  // Messages that arrive in a chat that is open and empty are seen as they come.
  const [wasEmpty, setWasEmpty] = useState(false);
  if (isLoaded && hasSynced && messages.length === 0 && !wasEmpty) setWasEmpty(true);

  useEffect(() => {
    if (targetMessageId)
      void messaging
        .getHistory(conversationId)
        .loadThroughMessage(targetMessageId)
        .then(() => setIsTargetLoaded(true));
  }, [messaging, conversationId, targetMessageId]);

  function renderContent(): ReactNode {
    if (!isLoaded || !isTargetLoaded) return null;
    if (messages.length > 0)
      return (
        <MessageList
          key={jumpCount}
          conversationId={conversationId}
          messages={messages}
          isGroup={isGroup}
          hasOlder={hasOlder}
          opensAtUnread={!wasEmpty && jumpCount === 0}
          targetMessageId={jumpCount === 0 ? targetMessageId : highlightedId}
        />
      );
    if (!isMember) return null;
    if (hasSynced) return <EmptyState icon="chatbubble-ellipses-outline" text={t('chats.conversationEmpty')} />;
    return isOnline ? <LoadingState /> : <EmptyState icon="cloud-offline-outline" text={t('chats.historyOffline')} />;
  }

  return (
    <View style={styles.history}>
      <OpenMessageContext value={jumpToMessage}>{renderContent()}</OpenMessageContext>
    </View>
  );
});

const styles = StyleSheet.create({ history: { flex: 1 } });
