// The bar in a group's chat that shows its owner the join request count.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { useOverlays } from '../../hooks/useOverlays';
import { ActionButton } from '../common/ActionButton';
import { InlineBanner } from '../common/InlineBanner';
import { JoinRequestList } from './JoinRequestList';

export function JoinRequestBar({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  const { messaging } = useAccountClient();

  function openRequests(): void {
    // A request marks the chat as unread, also while it is open.
    if (chat.isMarkedUnread) messaging.setMarkedUnread(chat.id, false);
    openSheet({
      title: t('invitations.requestsTitle'),
      renderContent: () => <JoinRequestList conversationId={chat.id} />,
    });
  }

  return (
    <View style={styles.bar}>
      <InlineBanner icon="person-add" text={t('invitations.requestCount', { count: chat.joinRequestCount })}>
        <ActionButton isCompact label={t('invitations.review')} onPress={openRequests} style={styles.button} />
      </InlineBanner>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 8 }, button: { marginVertical: 6, marginRight: -8 } });
