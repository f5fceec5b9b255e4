// Favorites as React state, and their deletion.
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import type { FavoriteService } from '../services/favorites/favoriteService';
import type { Favorite } from '../types/favorite';
import { useAppNavigation } from './useAppNavigation';
import { useOverlays } from './useOverlays';

export function useFavorites<T>(selectValue: (favorites: FavoriteService) => T): T {
  const { favorites } = useAccountClient();
  return useSyncExternalStore(favorites.subscribeToChanges, () => selectValue(favorites));
}

export function useFavoriteSyncStatus(field: 'hasSynced' | 'isCurrent'): boolean {
  return useStore(useAccountClient().favorites.tables.documents.syncStatus, (status) => status[field]);
}

/** `isOpen`: the favorite's own screen is showing, and closes with the deletion. */
export function useDeleteConfirmation({ id, kind }: Pick<Favorite, 'id' | 'kind'>, isOpen: boolean): () => void {
  const { t } = useTranslation();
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
