// Opens the note that the user took during a call. It renders nothing without one.
import { useEffect, type ReactNode } from 'react';
import type { TextTone } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFavorites } from '../../hooks/useFavorites';
import { useRecord } from '../../hooks/useRecord';
import { IconButton } from '../common/IconButton';

export function CallNoteButton({ callId, tone }: { callId: string; tone?: TextTone }): ReactNode {
  const { t } = useAppTranslation();
  const { calls } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  const link = useRecord(calls.noteLinks, callId);
  const favoriteId = useFavorites(({ getNote }) => link && getNote(link.noteId)?.id);
  useEffect(() => calls.syncNoteLinks(), [calls]);

  if (!favoriteId) return null;
  return (
    <IconButton
      icon="document-text-outline"
      tone={tone}
      label={t('calls.openNotes')}
      onPress={() => pushDetail('NoteEditor', { favoriteId })}
    />
  );
}
