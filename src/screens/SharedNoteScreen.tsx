// Edits one shared note, live.
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { InlineBanner } from '../components/common/InlineBanner';
import { useMenuHandler } from '../components/common/MenuTarget';
import { NoteSaveStatus } from '../components/favorites/NoteSaveStatus';
import { NoteScreenTitle } from '../components/favorites/NoteScreenTitle';
import { NoteEditor } from '../components/noteEditor/NoteEditor';
import { useNoteSource } from '../components/noteEditor/useNoteSource';
import { useSharedNoteMenuItems } from '../components/sharedNotes/useSharedNoteMenuItems';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { NoteSource } from '../domain/favorite/noteSource';
import type { SharedNoteView } from '../domain/sharedNote/sharedNote';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useMemberProfiles } from '../hooks/useChat';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSharedNote, useSharedNotes } from '../hooks/useSharedNotes';
import { getMemberName } from '../i18n/messageText';
import { getErrorText } from '../i18n/translator';
import type { ScreenProps } from '../types/routes';

function LiveEditor({ source, conversationId }: { source: NoteSource; conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const profiles = useMemberProfiles(conversationId);
  const isReadOnly = useNoteSource(source, (state) => state.isReadOnly);
  const [isInitiallyEmpty] = useState(() => source.getState().title + source.getState().bodyMarkdown === '');
  const getTickAuthorName = useCallback((userId: string) => getMemberName(profiles, userId, t), [profiles, t]);
  return (
    <>
      {isReadOnly && (
        <View style={styles.banner}>
          <InlineBanner icon="lock-closed-outline" text={t('sharedNotes.errors.readOnly')} />
        </View>
      )}
      <NoteEditor source={source} autoFocus={isInitiallyEmpty && !isReadOnly} getTickAuthorName={getTickAuthorName} />
    </>
  );
}

function OpenNote({ noteId, conversationId }: { noteId: string; conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { sharedNotes } = useAccountClient();
  // A store, because its change mounts the editor within one frame. React state would first paint an empty editor.
  const [sourceStore] = useState(() => createStore<{ source?: NoteSource }>(() => ({})));
  const { source } = useStore(sourceStore);
  const [error, setError] = useState<unknown>();
  useEffect(
    () => (error ? undefined : sharedNotes.openNote(noteId, (source) => sourceStore.setState({ source }), setError)),
    [sharedNotes, sourceStore, noteId, error],
  );
  if (!error) return source && <LiveEditor source={source} conversationId={conversationId} />;
  return (
    <EmptyState icon="alert-circle-outline" text={getErrorText(error, t)}>
      <ActionButton isCompact label={t('common.tryAgain')} onPress={() => setError(undefined)} />
    </EmptyState>
  );
}

function UnavailableNote({ noteId }: { noteId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { sharedNotes } = useAccountClient();
  const note = useSharedNote(noteId);
  const isOnline = useIsOnline();
  const isListCurrent = useSharedNotes(({ isCurrent }) => isCurrent());
  if (note?.deletedAt)
    return (
      <EmptyState icon="trash-outline" text={t('sharedNotes.deleted')}>
        {note.canDelete && (
          <ActionButton
            isCompact
            label={t('favorites.restore')}
            onPress={() => sharedNotes.setDeleted(noteId, false)}
          />
        )}
      </EmptyState>
    );
  if (!isOnline) return <EmptyState icon="cloud-offline-outline" text={t('sharedNotes.notDownloaded')} />;
  const isArriving = note ? !note.isReadOnly : !isListCurrent;
  return isArriving ? (
    <LoadingState />
  ) : (
    <EmptyState icon="document-text-outline" text={t('sharedNotes.unavailable')} />
  );
}

function NoteMenuButton({ noteId }: { noteId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { sharedNotes } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  const getMenuItems = useSharedNoteMenuItems();
  const openMenu = useMenuHandler(() => {
    const note = sharedNotes.getNote(noteId)!;
    const onSelect = (): void => pushDetail('SharedNoteHistory', { conversationId: note.conversationId, noteId });
    return [{ label: t('favorites.history.title'), icon: 'time-outline', onSelect }, ...getMenuItems(note)];
  });
  return (
    <IconButton icon="ellipsis-vertical" aria-haspopup="menu" label={t('favorites.noteActions')} onPress={openMenu} />
  );
}

function SaveStatus({ noteId }: { noteId: string }): ReactNode {
  const hasUnsentEdits = useSharedNotes((sharedNotes) => sharedNotes.hasUnsentEdits(noteId));
  return <NoteSaveStatus syncState={hasUnsentEdits ? 'queued' : 'synced'} />;
}

const isReadable = (note: SharedNoteView | undefined): boolean => note?.isDownloaded === true && !note.deletedAt;

export function SharedNoteScreen({ route }: ScreenProps<'SharedNote'>): ReactNode {
  const { noteId, conversationId } = route.params;
  const { t } = useAppTranslation();
  const canOpen = useSharedNotes(({ getNote }) => isReadable(getNote(noteId)));
  return (
    <DetailScreenLayout
      title={
        <NoteScreenTitle title={t('sharedNotes.kind')}>{canOpen && <SaveStatus noteId={noteId} />}</NoteScreenTitle>
      }
      actions={canOpen && <NoteMenuButton noteId={noteId} />}
    >
      {canOpen ? <OpenNote noteId={noteId} conversationId={conversationId} /> : <UnavailableNote noteId={noteId} />}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: 8 } });
