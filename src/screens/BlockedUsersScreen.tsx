// The users whom this user has blocked.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState } from '../components/common/EmptyState';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { ContactRow } from '../components/contacts/ContactRow';
import { useContactEntries } from '../hooks/useContactEntries';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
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
