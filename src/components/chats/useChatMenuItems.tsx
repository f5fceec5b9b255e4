// The menu of a chat, and the sheet that mutes it for a chosen time.
import { compact } from 'es-toolkit/array/compact';
import { useCallback } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { isChatUnread } from '../../domain/conversation/conversationRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import type { MenuItem } from '../../types/overlays';
import { MuteDurations } from './MuteDurations';

export function useMuteSheet(): (conversationId: string) => void {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  return useCallback(
    (conversationId) =>
      openSheet({
        title: t('chats.muteFor'),
        renderContent: (closeSheet) => <MuteDurations conversationId={conversationId} onClose={closeSheet} />,
      }),
    [t, openSheet],
  );
}

export function useChatMenuItems(): (chat: Chat) => MenuItem[] {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const { closeConversation } = useAppNavigation();
  const openMuteSheet = useMuteSheet();
  return useCallback(
    (chat) => {
      const { id, isPinned, isMuted, isArchived } = chat;
      return compact<MenuItem | false>([
        {
          label: t(isPinned ? 'chats.unpin' : 'chats.pin'),
          icon: 'pin-outline',
          onSelect: () => messaging.setPinned(id, !isPinned),
        },
        {
          label: t(isMuted ? 'chats.unmute' : 'chats.mute'),
          icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
          onSelect: () => messaging.setMuted(id, !isMuted),
        },
        !isMuted && { label: t('chats.muteFor'), icon: 'time-outline', onSelect: () => openMuteSheet(id) },
        isChatUnread(chat)
          ? { label: t('chats.markRead'), icon: 'mail-open-outline', onSelect: () => messaging.markChatRead(id) }
          : {
              label: t('chats.markUnread'),
              icon: 'mail-unread-outline',
              onSelect() {
                closeConversation(id);
                messaging.setMarkedUnread(id, true);
              },
            },
        {
          label: t(isArchived ? 'chats.unarchive' : 'chats.archive'),
          icon: 'archive-outline',
          onSelect: () => messaging.setArchived(id, !isArchived),
        },
        {
          label: t('chats.deleteLocally'),
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () =>
            requestConfirmation({
              title: t('chats.deleteLocallyTitle'),
              body: t('chats.clearHistoryBody'),
              confirmLabel: t('common.delete'),
              icon: 'trash-outline',
              onConfirm() {
                closeConversation(id);
                return messaging.deleteChatLocally(id);
              },
            }),
        },
      ]);
    },
    [t, messaging, requestConfirmation, closeConversation, openMuteSheet],
  );
}
