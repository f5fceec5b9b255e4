// Opens the profile of a group's member in a sheet.
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { MemberProfile } from './lazyPeopleViews';

export function useMemberProfileSheet(conversationId: string, memberId: string): () => void {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  return () =>
    openSheet({
      title: t('contacts.profileTitle'),
      renderContent: (closeSheet) => (
        <MemberProfile conversationId={conversationId} memberId={memberId} onClose={closeSheet} />
      ),
    });
}
