// A matching note or saved item.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Favorite } from '../../domain/favorite/favorite';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { translateSourceNames } from '../../i18n/savedItemText';
import { getFavoriteSearchText } from '../../services/search/searchEntries';
import { formatFileName } from '../../utils/fileNames';
import { IconCircle } from '../common/IconCircle';
import { HighlightedText } from './HighlightedText';
import { ResultCard } from './ResultCard';

const KIND_ICONS = { note: 'document-text', message: 'bookmark', file: 'attach' } as const;

interface FavoriteResultProps {
  favorite: Favorite;
  terms: string[];
  isSelected: boolean;
}

export function FavoriteResult({ favorite, terms, isSelected }: FavoriteResultProps): ReactNode {
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  const searchText = getFavoriteSearchText(favorite);

  function renderTitle(): ReactNode {
    if (favorite.kind !== 'note') return translateSourceNames(favorite.source, t).senderName;
    return favorite.title.trim() ? <HighlightedText text={favorite.title} terms={terms} /> : t('favorites.untitled');
  }

  return (
    <ResultCard
      leading={<IconCircle icon={KIND_ICONS[favorite.kind]} size={40} />}
      title={renderTitle()}
      timeMs={favorite.updatedAt}
      isSelected={isSelected}
      onPress={() => openDetail(favorite.kind === 'note' ? 'NoteEditor' : 'SavedItem', { favoriteId: favorite.id })}
    >
      <HighlightedText text={favorite.kind === 'file' ? formatFileName(searchText) : searchText} terms={terms} />
    </ResultCard>
  );
}
