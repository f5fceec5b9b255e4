// The screen that an invitation link opens.
import type { ReactNode } from 'react';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { InvitationView } from '../components/people/lazyPeopleViews';
import { useAppTranslation } from '../context/TranslationContext';
import type { ScreenProps } from '../types/routes';

export function InvitationScreen({ route }: ScreenProps<'Invitation'>): ReactNode {
  const { t } = useAppTranslation();
  const { token } = route.params;
  return (
    <DetailScreenLayout title={t('invitations.title')}>
      <InvitationView key={token} token={token} />
    </DetailScreenLayout>
  );
}
