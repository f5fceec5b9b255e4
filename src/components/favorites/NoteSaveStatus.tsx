// Whether the open note is saved, and where.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useFavorites } from '../../hooks/useFavorites';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ThemedText } from '../common/ThemedText';

export function NoteSaveStatus({ noteId, isOverLimit }: { noteId: string; isOverLimit: boolean }): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useIsOnline();
  const { isWriteFailing } = useStore(useAccountClient().storage.status);
  const saveState = useFavorites(({ getSyncState }) => {
    const syncState = getSyncState(noteId);
    if (syncState === 'synced') return 'saved';
    const canSync = !isOverLimit && syncState !== 'blocked';
    if (syncState === 'typing' || (isOnline && canSync && syncState === 'queued')) return 'saving';
    if (isWriteFailing) return 'failed';
    return canSync ? 'offline' : 'unsynced';
  });
  return (
    <ThemedText
      testID="note-save-status"
      variant="detail"
      tone={saveState === 'failed' || saveState === 'unsynced' ? 'destructive' : 'secondary'}
    >
      {t(`favorites.saveStates.${saveState}`)}
    </ThemedText>
  );
}
