// The parts that Contact Info and Group Info share.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import { getChatTitle } from '../../i18n/profileText';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { SettingsRow } from '../common/SettingsRow';
import { ThemedText } from '../common/ThemedText';

export function ChatIdentity({ chat, subtitle }: { chat: Chat; subtitle: string }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <View style={styles.identity}>
      <ProfileAvatar profile={getChatAvatarSubject(chat)} size={96} />
      <ThemedText selectable variant="title" style={styles.title}>
        {getChatTitle(chat, t)}
      </ThemedText>
      <ThemedText selectable variant="help" tone="secondary" style={styles.subtitle}>
        {subtitle}
      </ThemedText>
    </View>
  );
}

export function ChatOptionRows({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  return (
    <>
      {chat.isMember && !isDeletedProfile(chat.peer) && (
        <SettingsRow
          icon="notifications-off-outline"
          label={t('chats.mute')}
          isChecked={chat.isMuted}
          onPress={() => messaging.setMuted(chat.id, !chat.isMuted)}
        />
      )}
      <SettingsRow
        hasChevron
        icon="search-outline"
        label={t('common.search')}
        onPress={() => pushDetail('ChatSearch', { conversationId: chat.id })}
      />
    </>
  );
}

export function ClearHistoryRow({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const confirmClearing = (): void =>
    requestConfirmation({
      title: t('chats.clearHistoryTitle'),
      body: t('chats.clearHistoryBody'),
      confirmLabel: t('common.clear'),
      icon: 'trash-outline',
      onConfirm: () => messaging.clearHistory(conversationId),
    });
  return <SettingsRow isDestructive icon="trash-outline" label={t('chats.clearHistory')} onPress={confirmClearing} />;
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 12 },
  title: { maxWidth: '100%', marginTop: 8, textAlign: 'center' },
  subtitle: { textAlign: 'center' },
});
