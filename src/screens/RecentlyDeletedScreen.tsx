// Deleted favorites and shared notes, which can be restored for 30 days.
import type { ReactNode } from 'react';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { IconButton } from '../components/common/IconButton';
import { DeletedItemList, type DeletedItem } from '../components/favorites/DeletedItemList';
import { FavoriteCardContent } from '../components/favorites/FavoriteCard';
import { FavoritesLoader } from '../components/favorites/FavoritesLoader';
import { NoteCardContent } from '../components/favorites/NoteCardContent';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { SHARED_NOTE_RETENTION_MS } from '../domain/sharedNote/sharedNote';
import { useFavorites } from '../hooks/useFavorites';
import { useOverlays } from '../hooks/useOverlays';
import { useSharedNoteList } from '../hooks/useSharedNotes';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { favorites, sharedNotes } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const deletedFavorites = useFavorites(({ listDeletedFavorites }) => listDeletedFavorites());

  const requestErasure = (ids: string[], title: string): void =>
    requestConfirmation({
      title,
      body: t('favorites.deleted.eraseBody'),
      confirmLabel: t('favorites.deleted.erase'),
      icon: 'trash-outline',
      // Another device may have restored one meanwhile.
      onConfirm: () => favorites.eraseFavorites(ids.filter((id) => !favorites.getFavorite(id))),
    });

  const items = deletedFavorites.map((favorite): DeletedItem => ({
    id: favorite.id,
    purgeAt: favorite.purgeAt!,
    summary: <FavoriteCardContent favorite={favorite} />,
    note: favorite.kind === 'note' ? favorite : undefined,
    onRestore: () => favorites.restoreFavorite(favorite.id),
    onErase: () => requestErasure([favorite.id], t('favorites.deleted.erase')),
  }));
  const sharedItems = useSharedNoteList()
    .filter(({ deletedAt, canDelete }) => deletedAt !== null && canDelete)
    .map((note): DeletedItem => ({
      id: note.id,
      purgeAt: note.deletedAt! + SHARED_NOTE_RETENTION_MS,
      summary: <NoteCardContent note={note} />,
      note,
      onRestore: () => sharedNotes.setDeleted(note.id, false),
    }));

  return (
    <DetailScreenLayout
      title={t('favorites.deleted.title')}
      actions={
        deletedFavorites.length > 0 && (
          <IconButton
            icon="trash-outline"
            tone="destructive"
            label={t('favorites.deleted.eraseAll')}
            onPress={() =>
              requestErasure(
                deletedFavorites.map(({ id }) => id),
                t('favorites.deleted.eraseAll'),
              )
            }
          />
        )
      }
    >
      <FavoritesLoader>
        <DeletedItemList items={[...items, ...sharedItems]} />
      </FavoritesLoader>
    </DetailScreenLayout>
  );
}
