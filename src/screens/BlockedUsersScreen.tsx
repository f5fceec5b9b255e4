// The users whom this user has blocked.
import type { ReactNode } from 'react';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState } from '../components/common/EmptyState';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { ContactRow } from '../components/contacts/ContactRow';
import { useAppTranslation } from '../context/TranslationContext';
import { useContactEntries } from '../hooks/useContactEntries';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { blocked } = useContactEntries();
  return (
    <DetailScreenLayout title={t('contacts.blockedTitle')}>
      <ScrollColumn>
        {blocked.length === 0 && <EmptyState icon="ban-outline" text={t('contacts.blockedEmpty')} />}
        {blocked.map((profile) => (
          <ContactRow key={profile.id} profile={profile} />
        ))}
      </ScrollColumn>
    </DetailScreenLayout>
  );
}
