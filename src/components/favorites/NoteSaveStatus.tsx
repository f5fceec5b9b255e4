// Whether the open note is saved, and where.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useFavorites } from '../../hooks/useFavorites';
import { ThemedText } from '../common/ThemedText';

export function NoteSaveStatus({ noteId, isOverLimit }: { noteId: string; isOverLimit: boolean }): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useDeviceStatus('isOnline');
  const { isWriteFailing } = useStore(useAccountClient().storage.status);
  const saveState = useFavorites(({ tables }) => {
    const edit = tables.edits.getRecord(noteId);
    if (!edit) return 'saved';
    const canSync = !isOverLimit && !edit.isRejected;
    if (tables.pendingAutosaves.has(noteId) || (isOnline && canSync)) return 'saving';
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
