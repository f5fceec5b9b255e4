// The message menu's entries that save to Favorites.
import { useCallback } from 'react';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { canSaveMessage } from '../domain/favorite/favoriteRules';
import type { Message } from '../domain/message/message';
import { encodeSourceNames } from '../i18n/savedItemText';
import type { MenuItem } from '../types/overlays';
import { useOverlays } from './useOverlays';

/** The returned function keeps its identity between renders. */
export function useFavoriteMenuItems(): (message: Message) => MenuItem[] {
  const { t } = useAppTranslation();
  const { favorites, messaging } = useAccountClient();
  const { showToast } = useOverlays();
  return useCallback(
    (message) => {
      async function saveMessage(): Promise<void> {
        const { conversationId, senderId } = message;
        const chat = messaging.chatList.getState().chats.get(conversationId);
        const isAdded = await favorites.saveMessage(message, encodeSourceNames(chat, senderId));
        showToast({ title: t(isAdded ? 'favorites.added' : 'favorites.alreadyAdded'), icon: 'bookmark' });
      }
      return canSaveMessage(message)
        ? [{ label: t('favorites.add'), icon: 'bookmark-outline', onSelect: saveMessage }]
        : [];
    },
    [t, favorites, messaging, showToast],
  );
}
