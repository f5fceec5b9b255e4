// Whether the open note is saved, and where.
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { FavoriteService } from '../../services/favorites/favoriteService';
import { ThemedText } from '../common/ThemedText';

/** After this long without the server's answer, the status shows where the note is. */
const SAVING_TIMEOUT_MS = 3_000;

interface NoteSaveStatusProps {
  syncState: ReturnType<FavoriteService['getSyncState']>;
  isOverLimit?: boolean;
}

export function NoteSaveStatus({ syncState, isOverLimit }: NoteSaveStatusProps): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useIsOnline();
  const { isWriteFailing } = useStore(useAccountClient().storage.status);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (syncState !== 'queued') return;
    const timer = setTimeout(() => setHasTimedOut(true), SAVING_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [syncState]);

  function getSaveState() {
    if (syncState === 'synced') return 'saved';
    const canSync = !isOverLimit && syncState !== 'blocked';
    if (syncState === 'typing' || (isOnline && canSync && syncState === 'queued' && !hasTimedOut)) return 'saving';
    if (isWriteFailing) return 'failed';
    if (!canSync) return 'unsynced';
    return isOnline ? 'delayed' : 'offline';
  }

  const saveState = getSaveState();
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
