// The versions of a shared note from before text was erased.
import { useEffect, useState, type ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { VersionHistory } from '../components/favorites/VersionHistory';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { NoteVersion } from '../domain/favorite/favorite';
import { diffBodies } from '../domain/favorite/noteDiff';
import type { SharedNoteVersion } from '../domain/sharedNote/sharedNote';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useMemberProfiles } from '../hooks/useChat';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSharedNote } from '../hooks/useSharedNotes';
import { getMemberName } from '../i18n/messageText';
import { getErrorText } from '../i18n/translator';
import type { ScreenProps } from '../types/routes';

function SharedNoteHistory({ noteId, conversationId }: { noteId: string; conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { sharedNotes } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  const profiles = useMemberProfiles(conversationId);
  const { revision, isReadOnly = true } = useSharedNote(noteId) ?? {};
  const [versions, setVersions] = useState<SharedNoteVersion[]>();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (!error) sharedNotes.fetchVersions(noteId).then(setVersions, setError);
  }, [sharedNotes, noteId, revision, error]);

  async function restoreVersion(version: NoteVersion): Promise<void> {
    await sharedNotes.editNote(noteId, (body) => diffBodies(body, version.bodyMarkdown), version);
    pushDetail('SharedNote', { conversationId, noteId });
  }

  if (error)
    return (
      <EmptyState icon="alert-circle-outline" text={getErrorText(error, t)}>
        <ActionButton isCompact label={t('common.tryAgain')} onPress={() => setError(undefined)} />
      </EmptyState>
    );
  if (!versions) return <LoadingState />;
  if (versions.length === 0) return <EmptyState icon="time-outline" text={t('sharedNotes.noVersions')} />;
  return (
    <VersionHistory
      versions={versions.map((version) => ({
        ...version,
        caption: t('sharedNotes.versionLabel', { name: getMemberName(profiles, version.editorId, t) }),
      }))}
      onRestore={isReadOnly ? undefined : restoreVersion}
    />
  );
}

export function SharedNoteHistoryScreen({ route }: ScreenProps<'SharedNoteHistory'>): ReactNode {
  const { t } = useAppTranslation();
  return (
    <DetailScreenLayout title={t('favorites.history.title')}>
      {useIsOnline() ? (
        <SharedNoteHistory {...route.params} />
      ) : (
        <EmptyState icon="cloud-offline-outline" text={t('favorites.history.offline')} />
      )}
    </DetailScreenLayout>
  );
}
