// Shows a toast when a shared note's rejected edits are saved as a private note.
import { useEffect } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';

export function PrivateCopyToast(): null {
  const { t } = useAppTranslation();
  const { sharedNotes } = useAccountClient();
  const { showToast } = useOverlays();
  const { pushDetail } = useAppNavigation();
  useEffect(
    () =>
      sharedNotes.subscribeToPrivateCopies((favoriteId) =>
        showToast({
          title: t('sharedNotes.privateCopyTitle'),
          body: t('sharedNotes.privateCopyBody'),
          icon: 'copy',
          onPress: () => pushDetail('NoteEditor', { favoriteId }),
        }),
      ),
    [t, sharedNotes, showToast, pushDetail],
  );
  return null;
}
