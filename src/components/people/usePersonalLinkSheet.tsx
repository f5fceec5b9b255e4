// Opens the sheet with the user's personal link and QR code.
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { LinkSettings } from './lazyPeopleViews';

export function usePersonalLinkSheet(): () => void {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  return () =>
    openSheet({ title: t('invitations.personalTitle'), renderContent: () => <LinkSettings conversationId={null} /> });
}
