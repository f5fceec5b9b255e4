// Signs out after a confirmation that counts what exists only on this device.
import { useAccountClient } from '../context/AccountContext';
import { useAppServices } from '../context/AppContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useOverlays } from './useOverlays';

export function useSignOutConfirmation(): () => void {
  const { t } = useAppTranslation();
  const { session } = useAppServices();
  const { messaging, jobs } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  return () => {
    const counts = jobs.countUnsyncedJobs();
    const onlyCopies = messaging.chatList.getState().listedChats.filter((chat) => chat.isRemovedGroup);
    const titles = onlyCopies.map(({ title }) => title).join(t('groups.nameSeparator'));
    const lines = [
      t('profile.signOutBody'),
      counts.message && t('profile.unsentWarning', { count: counts.message }),
      counts.note && t('profile.unsyncedWarning', { count: counts.note }),
      counts.change && t('profile.changeWarning', { count: counts.change }),
      titles && t('profile.onlyCopyWarning', { titles }),
    ];
    requestConfirmation({
      title: t('profile.signOutTitle'),
      body: lines.filter(Boolean).join('\n'),
      confirmLabel: t('profile.signOut'),
      icon: 'log-out-outline',
      onConfirm: session.signOut,
    });
  };
}
