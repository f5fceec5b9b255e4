// Signs out after a confirmation that counts what exists only on this device.
import { useAccountClient } from '../context/AccountContext';
import { useAppServices } from '../context/AppContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useOverlays } from './useOverlays';

export function useSignOutConfirmation(): () => void {
  const { t } = useAppTranslation();
  const { session } = useAppServices();
  const { messaging, favorites } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  return () => {
    const messageCount = messaging.countUnsyncedItems?.();
    const noteCount = favorites.countUnsyncedItems?.();
    const lines = [
      t('profile.signOutBody'),
      messageCount && t('profile.unsentWarning', { count: messageCount }),
      noteCount && t('profile.unsyncedWarning', { count: noteCount }),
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
