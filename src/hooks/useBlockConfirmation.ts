// Blocks a user after confirmation.
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { PublicProfile } from '../domain/account/user';
import { useOverlays } from './useOverlays';

export function useBlockConfirmation(): (profile: PublicProfile) => void {
  const { t } = useAppTranslation();
  const { contacts } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  return (profile) =>
    requestConfirmation({
      title: t('contacts.blockTitle', { name: profile.displayName }),
      body: t('contacts.blockBody'),
      confirmLabel: t('contacts.block'),
      icon: 'ban-outline',
      onConfirm: () => contacts.updateLink(profile.id, 'block'),
    });
}
