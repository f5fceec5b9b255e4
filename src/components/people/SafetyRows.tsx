// Block or Unblock, and Report, for a person.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { PublicProfile } from '../../domain/account/user';
import { useBlockConfirmation } from '../../hooks/useBlockConfirmation';
import { useContactRelation } from '../../hooks/useContactEntries';
import { useOverlays } from '../../hooks/useOverlays';
import { SettingsRow } from '../common/SettingsRow';
import { ReportRow } from './ReportRow';

export function SafetyRows({ person }: { person: PublicProfile }): ReactNode {
  const { t } = useAppTranslation();
  const { contacts } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const confirmBlock = useBlockConfirmation();
  const isBlocked = useContactRelation(person.id) === 'blocked';
  const removeBlock = (): Promise<void> => runWithErrorToast(() => contacts.updateLink(person.id, 'unblock'));
  return (
    <>
      <SettingsRow
        isDestructive={!isBlocked}
        icon="ban-outline"
        label={t(isBlocked ? 'contacts.unblock' : 'contacts.block')}
        onPress={isBlocked ? removeBlock : () => confirmBlock(person)}
      />
      <ReportRow subject={{ kind: 'user', userId: person.id }} person={person} />
    </>
  );
}
