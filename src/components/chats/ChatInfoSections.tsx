// The parts that Contact Info and Group Info share.
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import { getChatTitle } from '../../i18n/profileText';
import { ActionTile, TileRow } from '../common/ActionTile';
import { IdentityHeader } from '../common/IdentityHeader';
import { getChatAvatarSubject } from '../common/ProfileAvatar';
import { SettingsRow } from '../common/SettingsRow';
import { useMuteSheet } from './useChatMenuItems';

export function ChatIdentity({ chat, subtitle }: { chat: Chat; subtitle: string }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <IdentityHeader
      subject={getChatAvatarSubject(chat)}
      title={getChatTitle(chat, t)}
      subtitle={subtitle}
      description={chat.description}
    />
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
      <TileRow>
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
      </TileRow>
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
