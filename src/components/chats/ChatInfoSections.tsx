// The parts that Contact Info and Group Info share.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import { getChatTitle } from '../../i18n/profileText';
import { ActionTile } from '../common/ActionTile';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { SettingsRow } from '../common/SettingsRow';
import { ThemedText } from '../common/ThemedText';
import { useMuteSheet } from './useChatMenuItems';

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

/** `children` are the first tiles. */
export function ChatActionTiles({ chat, children }: PropsWithChildren<{ chat: Chat }>): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { messaging } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  const openMuteSheet = useMuteSheet();
  const canMute = chat.isMember && !isDeletedProfile(chat.peer);
  return (
    <>
      <View style={styles.tiles}>
        {children}
        {canMute && (
          <ActionTile
            role="switch"
            aria-checked={chat.isMuted}
            icon={chat.isMuted ? 'notifications-off' : 'notifications-outline'}
            label={t('chats.mute')}
            onPress={() => messaging.setMuted(chat.id, !chat.isMuted)}
          />
        )}
        <ActionTile
          icon="search-outline"
          label={t('common.search')}
          onPress={() => pushDetail('ChatSearch', { conversationId: chat.id })}
        />
      </View>
      {canMute && (
        <SettingsRow
          hasChevron
          icon="time-outline"
          label={t('chats.muteFor')}
          description={
            chat.mutedUntil ? t('chats.mutedUntil', { time: formatDate(chat.mutedUntil, 'dateTime') }) : undefined
          }
          onPress={() => openMuteSheet(chat.id)}
        />
      )}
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
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: LAYOUT.rowGap },
  title: { maxWidth: '100%', marginTop: 8, textAlign: 'center' },
  subtitle: { textAlign: 'center' },
});
