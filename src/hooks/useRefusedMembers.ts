// The picked people who can no longer be added to a group, because of a block or a deleted account.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { getContactLinkId, getPeerProfile } from '../domain/account/contactLinks';
import type { PublicProfile } from '../domain/account/user';
import { getProfileName } from '../i18n/profileText';

export function useRefusedMembers(selectedIds: string[]): { profiles: PublicProfile[]; refusalText?: string } {
  const { t } = useAppTranslation();
  const { contacts, userId } = useAccountClient();
  const profiles = useStore(
    contacts.links,
    useShallow(({ records }) =>
      selectedIds.flatMap((id) => {
        const link = records.get(getContactLinkId(userId, id));
        return link && link.state !== 'accepted' ? getPeerProfile(link, userId) : [];
      }),
    ),
  );
  const names = profiles.map((profile) => getProfileName(profile, t)).join(t('groups.nameSeparator'));
  return { profiles, refusalText: names ? t('navigation.memberRefused', { names }) : undefined };
}
