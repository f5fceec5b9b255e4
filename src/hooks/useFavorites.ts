// Favorites as React state, and the overlays that report a conflict and confirm a deletion.
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccountClient, useNavigationStore } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { Favorite } from '../domain/favorite/favorite';
import { getCurrentStack } from '../domain/navigation/appLocation';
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

/** A deleted favorite's screens close. */
export function useDeleteConfirmation(): (items: Pick<Favorite, 'id' | 'kind'>[], onConfirm?: () => void) => void {
  const { t } = useAppTranslation();
  const { favorites } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const { openTab } = useAppNavigation();
  const navigationStore = useNavigationStore();
  return (items, onConfirm) =>
    requestConfirmation({
      title: t(
        items.length === 1 && items[0]!.kind === 'note' ? 'favorites.deleteNoteTitle' : 'favorites.deleteItemTitle',
      ),
      body: t('favorites.deleteBody'),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      onConfirm() {
        const ids = items.map(({ id }) => id);
        const { location } = navigationStore.getState();
        const stack = getCurrentStack(location);
        const remainingStack = stack.filter(({ params }) => !ids.includes(params?.favoriteId?.toLowerCase() ?? ''));
        if (remainingStack.length < stack.length) openTab(location.tab, remainingStack);
        onConfirm?.();
        return favorites.deleteFavorite(...ids);
      },
    });
}
