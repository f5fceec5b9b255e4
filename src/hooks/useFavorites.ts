// Favorites as React state, and the overlays that report a conflict and confirm a deletion.
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { Favorite } from '../domain/favorite/favorite';
import type { FavoriteService } from '../services/favorites/favoriteService';
import { useAppNavigation } from './useAppNavigation';
import { useOverlays } from './useOverlays';

export function useFavorites<T>(selectValue: (favorites: FavoriteService) => T): T {
  const { favorites } = useAccountClient();
  return useSyncExternalStore(favorites.subscribeToChanges, () => selectValue(favorites));
}

export function useFavoriteSyncStatus(field: 'hasSynced' | 'isCurrent'): boolean {
  return useStore(useAccountClient().favorites.documents.syncStatus, (status) => status[field]);
}

/** Reports each new conflicted copy, since it may hold the text that just left the editor. */
export function useConflictToast(): void {
  const { t } = useAppTranslation();
  const { favorites } = useAccountClient();
  const { showToast } = useOverlays();
  const { openDetail } = useAppNavigation();
  useEffect(
    () =>
      favorites.documents.subscribe(({ records }, previousState) => {
        const favoriteId = [...records.keys()].find(
          (id) => !previousState.records.has(id) && favorites.getNote(id)?.isConflictedCopy,
        );
        if (!favoriteId) return;
        showToast({
          title: t('favorites.conflictTitle'),
          body: t('favorites.conflictBody'),
          icon: 'copy',
          onPress: () => openDetail('NoteEditor', { favoriteId }),
        });
      }),
    [t, favorites, showToast, openDetail],
  );
}

/** `isOpen`: the favorite's own screen is showing, and closes with the deletion. */
export function useDeleteConfirmation({ id, kind }: Pick<Favorite, 'id' | 'kind'>, isOpen: boolean): () => void {
  const { t } = useAppTranslation();
  const { favorites } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const { goBack } = useAppNavigation();
  return () =>
    requestConfirmation({
      title: t(kind === 'note' ? 'favorites.deleteNoteTitle' : 'favorites.deleteItemTitle'),
      body: t(kind === 'note' ? 'favorites.deleteNoteBody' : 'favorites.deleteItemBody'),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      onConfirm() {
        if (isOpen) goBack();
        return favorites.deleteFavorite(id);
      },
    });
}
