// The menu of a chat row.
import { useCallback } from 'react';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { Chat } from '../domain/conversation/conversation';
import type { MenuItem } from '../types/overlays';
import { useAppNavigation } from './useAppNavigation';
import { useOverlays } from './useOverlays';

export function useChatMenuItems(): (chat: Chat) => MenuItem[] {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const { closeConversation } = useAppNavigation();
  return useCallback(
    ({ id, isPinned, isMuted }) => [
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
    ],
    [t, messaging, requestConfirmation, closeConversation],
  );
}
