// Selects which kind of favorite the list shows.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { PillRow, TogglePill } from '../common/TogglePill';

const FAVORITE_FILTERS = ['all', 'note', 'message', 'file', 'shared'] as const;
export type FavoriteFilter = (typeof FAVORITE_FILTERS)[number];

interface FilterPillsProps {
  selectedFilter: FavoriteFilter;
  onSelect(filter: FavoriteFilter): void;
}

export function FilterPills({ selectedFilter, onSelect }: FilterPillsProps): ReactNode {
  const { t } = useAppTranslation();
  return (
    <PillRow>
      {FAVORITE_FILTERS.map((filter) => (
        <TogglePill
          key={filter}
          label={t(filter === 'shared' ? 'sharedNotes.filter' : `favorites.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </PillRow>
  );
}
