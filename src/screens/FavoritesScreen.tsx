// The Favorites tab.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { TabScreenLayout } from '../components/common/TabScreenLayout';

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreenLayout title={t('common.tabs.Favorites')}>
      <EmptyState icon="bookmark-outline" text={t('favorites.empty')} />
    </TabScreenLayout>
  );
}
