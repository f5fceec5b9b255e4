// Opens the Send to chat sheet for a favorite.
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays';
import { toMessageContents, type SendableFavorite } from '../../utils/favoriteMessages';
import { useChatPicker } from '../conversation/useChatPicker';

export function useSendToChat(): (favorite: SendableFavorite) => void {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const openChatPicker = useChatPicker();
  return (favorite) => {
    const contents = toMessageContents(favorite);
    if (contents.length > 0) openChatPicker(t('messages.sendToChat'), contents);
    else showToast({ title: t('favorites.errors.blankNote'), isError: true });
  };
}
