// Opens the Send to chat sheet for a favorite.
import { useAppTranslation } from '../../context/TranslationContext';
import { toMessageContents, type SendableFavorite } from '../../domain/favorite/favoriteMessages';
import { useOverlays } from '../../hooks/useOverlays';
import { useChatPicker } from '../conversation/useChatPicker';

export function useSendToChat(): (favorite: SendableFavorite) => void {
  const { t } = useAppTranslation();
  const { showToast } = useOverlays();
  const openChatPicker = useChatPicker();
  return (favorite) => {
    const contents = toMessageContents(favorite);
    if (contents.length > 0)
      openChatPicker(t('messages.sendToChat'), contents, { note: favorite.kind === 'note' ? favorite : undefined });
    else showToast({ title: t('favorites.errors.blankNote'), isError: true });
  };
}
