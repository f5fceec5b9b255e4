// Writes and previews one note.
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { IconButton } from '../components/common/IconButton';
import { InlineBanner } from '../components/common/InlineBanner';
import { useMenuHandler } from '../components/common/MenuTarget';
import { ConflictNotice } from '../components/favorites/ConflictNotice';
import { MissingFavorite } from '../components/favorites/FavoritesLoader';
import { NoteSaveStatus } from '../components/favorites/NoteSaveStatus';
import { NoteScreenTitle } from '../components/favorites/NoteScreenTitle';
import { useFavoriteActions } from '../components/favorites/useFavoriteActions';
import { useSendToChat } from '../components/favorites/useSendToChat';
import { NoteEditor } from '../components/noteEditor/NoteEditor';
import { useNoteSource } from '../components/noteEditor/useNoteSource';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { uuidSchema } from '../domain/common/inputSchemas';
import { getNoteLimitError } from '../domain/favorite/favoriteRules';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useConflictToast, useDeleteConfirmation, useFavorites } from '../hooks/useFavorites';
import { createNoteDraft } from '../services/favorites/noteDraft';
import type { ScreenProps } from '../types/routes';

function SaveStatus({ noteId, isOverLimit }: { noteId: string; isOverLimit: boolean }): ReactNode {
  return (
    <NoteSaveStatus syncState={useFavorites(({ getSyncState }) => getSyncState(noteId))} isOverLimit={isOverLimit} />
  );
}

function OpenNote({ noteId, isStored }: { noteId: string; isStored: boolean }): ReactNode {
  const { t } = useAppTranslation();
  const { favorites } = useAccountClient();
  const [isNew] = useState(!isStored);
  const draft = useMemo(() => createNoteDraft(favorites, noteId), [favorites, noteId]);
  const limitError = useNoteSource(draft, getNoteLimitError);
  const requestDeletion = useDeleteConfirmation();
  const { pushDetail } = useAppNavigation();
  const { listMenuItems } = useFavoriteActions();
  const sendToChat = useSendToChat();
  const openMenu = useMenuHandler(() => {
    draft.flushAutosave();
    return listMenuItems(favorites.getNote(noteId)!, {
      label: t('favorites.history.title'),
      icon: 'time-outline',
      onSelect: () => pushDetail('NoteHistory', { favoriteId: noteId }),
    });
  });
  useEffect(() => draft.openDraft(), [draft]);
  useConflictToast();

  return (
    <DetailScreenLayout
      title={
        <NoteScreenTitle title={t(isNew ? 'favorites.newNote' : 'favorites.editNote')}>
          {isStored && <SaveStatus noteId={noteId} isOverLimit={limitError !== null} />}
        </NoteScreenTitle>
      }
      actions={
        <>
          <IconButton
            icon="paper-plane-outline"
            label={t('messages.sendToChat')}
            onPress={() => sendToChat({ ...draft.getState(), kind: 'note' })}
          />
          <IconButton
            icon="ellipsis-vertical"
            aria-haspopup="menu"
            label={t('favorites.noteActions')}
            disabled={!isStored}
            onPress={openMenu}
          />
        </>
      }
    >
      {limitError ? (
        <View style={styles.banner}>
          <InlineBanner isError icon="alert-circle-outline" text={t(limitError)} />
        </View>
      ) : (
        <ConflictNotice noteId={noteId} />
      )}
      <NoteEditor
        source={draft}
        onSave={draft.flushAutosave}
        autoFocus={isNew}
        onDelete={() => requestDeletion([{ id: noteId, kind: 'note' }])}
      />
    </DetailScreenLayout>
  );
}

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactNode {
  const { isNew } = route.params;
  const noteId = route.params.favoriteId.toLowerCase();
  const isLoaded = useStore(useAccountClient().favorites.loadStatus) === 'loaded';
  const isStored = useFavorites(({ getNote }) => getNote(noteId) !== undefined);
  useEffect(() => {
    if (isNew && isStored) navigation.replaceParams({ favoriteId: noteId });
  }, [isNew, isStored, navigation, noteId]);

  const canOpen = isLoaded && (isStored || (isNew && uuidSchema.safeParse(noteId).success));
  return canOpen ? <OpenNote key={noteId} noteId={noteId} isStored={isStored} /> : <MissingFavorite />;
}

const styles = StyleSheet.create({ banner: { paddingTop: 8 } });
