// The menu of a message.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountClient } from '../../context/AccountContext';
import { useFavoriteMenuItems } from '../../hooks/useFavoriteMenuItems';
import { useOverlays } from '../../hooks/useOverlays';
import type { Message } from '../../types/message';
import type { MenuItem } from '../../types/overlays';
import { canRecallMessage } from '../../utils/messages';
import { createLazyComponent } from '../common/createLazyComponent';

const MessageReaders = createLazyComponent(async () => (await import('../groups/MessageReaders')).MessageReaders);

export function useMessageMenuItems(): (message: Message) => MenuItem[] {
  const { t } = useTranslation();
  const { messaging, clock, userId } = useAccountClient();
  const { showToast, openSheet, requestConfirmation } = useOverlays();
  const getFavoriteItems = useFavoriteMenuItems();

  return useCallback(
    (message) => {
      const { body } = message;
      const items: MenuItem[] = [];
      if (body) {
        items.push({
          label: t('chats.copy'),
          icon: 'copy-outline',
          async onSelect() {
            await (await import('expo-clipboard')).setStringAsync(body);
            showToast({ title: t('chats.copied') });
          },
        });
      }
      items.push(...getFavoriteItems(message));
      const chat = messaging.chatList.getState().chats.get(message.conversationId);
      if (chat?.kind === 'group' && chat.isMember && message.senderId === userId && message.serverAt !== null) {
        items.push({
          label: t('groups.details'),
          icon: 'information-circle-outline',
          onSelect: () =>
            openSheet({ title: t('groups.readBy'), renderContent: () => <MessageReaders message={message} /> }),
        });
      }
      if (canRecallMessage(message, userId, clock.getServerTime())) {
        items.push({
          label: t('chats.recall'),
          icon: 'refresh-outline',
          onSelect: () => messaging.recallMessage(message),
        });
      }
      items.push({
        label: t('chats.deleteForMe'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () =>
          requestConfirmation({
            title: t('chats.deleteForMeTitle'),
            body: t('chats.deleteForMeBody'),
            confirmLabel: t('common.delete'),
            icon: 'trash-outline',
            onConfirm: () => messaging.hideMessage(message),
          }),
      });
      return items;
    },
    [t, messaging, clock, userId, showToast, openSheet, requestConfirmation, getFavoriteItems],
  );
}
