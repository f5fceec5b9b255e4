// Loading and missing states of the screens that show favorites.
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useFavoriteSyncStatus } from '../../hooks/useFavorites';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOverlays } from '../../hooks/useOverlays';
import { ActionButton } from '../common/ActionButton';
import { DetailScreenLayout } from '../common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../common/EmptyState';

/** Renders its children once the stored favorites are in memory. */
export function FavoritesLoader({ children }: PropsWithChildren): ReactNode {
  const { t } = useAppTranslation();
  const { favorites } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const status = useStore(favorites.loadStatus);
  useEffect(() => void runWithErrorToast(favorites.loadFavorites), [favorites, runWithErrorToast]);
  if (status !== 'failed') return status === 'loaded' ? children : <LoadingState />;
  return (
    <EmptyState icon="alert-circle-outline" text={t('favorites.errors.loadFailed')}>
      <ActionButton isCompact label={t('common.tryAgain')} onPress={() => runWithErrorToast(favorites.loadFavorites)} />
    </EmptyState>
  );
}

/** The screen of a favorite that is not in memory: still loading or syncing, or deleted. */
export function MissingFavorite(): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useIsOnline();
  const isSyncing = !useFavoriteSyncStatus('isCurrent') && isOnline;
  return (
    <DetailScreenLayout title={t('common.tabs.Favorites')}>
      <FavoritesLoader>
        {isSyncing ? <LoadingState /> : <EmptyState icon="bookmark-outline" text={t('favorites.errors.notFound')} />}
      </FavoritesLoader>
    </DetailScreenLayout>
  );
}
