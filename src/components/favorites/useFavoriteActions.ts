// What can be done with favorites, from a card's menu, an open favorite or a selection.
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Favorite } from '../../domain/favorite/favorite';
import { useDeleteConfirmation } from '../../hooks/useFavorites';
import { saveNoteAsMarkdown } from '../../services/noteTransfer/noteExport';
import type { MenuItem } from '../../types/overlays';
import { useSendToChat } from './useSendToChat';

interface FavoriteActions {
  /** Unpins if all are pinned. */
  getPinItem(items: Favorite[]): MenuItem;
  listMenuItems(favorite: Favorite, extraItem: MenuItem): MenuItem[];
}

export function useFavoriteActions(): FavoriteActions {
  const { t } = useAppTranslation();
  const client = useAccountClient();
  const requestDeletion = useDeleteConfirmation();
  const sendToChat = useSendToChat();

  function getPinItem(items: Favorite[]): MenuItem {
    const pins = items.some(({ isPinned }) => !isPinned);
    const ids = items.map(({ id }) => id);
    return {
      label: t(pins ? 'favorites.pin' : 'favorites.unpin'),
      icon: pins ? 'pin-outline' : 'pin',
      onSelect: () => client.favorites.setPinned(ids, pins),
    };
  }

  return {
    getPinItem,
    listMenuItems(favorite, extraItem) {
      const items: MenuItem[] = [
        getPinItem([favorite]),
        { label: t('messages.sendToChat'), icon: 'paper-plane-outline', onSelect: () => sendToChat(favorite) },
      ];
      if (favorite.kind === 'note')
        items.push({
          label: t('favorites.saveAsMarkdown'),
          icon: 'download-outline',
          onSelect: () => saveNoteAsMarkdown(client, favorite, t('favorites.untitled')),
        });
      return [
        ...items,
        extraItem,
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => requestDeletion([favorite]),
        },
      ];
    },
  };
}
