// A matching note or saved item.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { translateSourceNames } from '../../i18n/savedItemText';
import { getFavoriteSearchText, type SearchableFavorite } from '../../services/search/searchEntries';
import { formatFileName } from '../../utils/fileNames';
import { IconCircle } from '../common/IconCircle';
import { HighlightedText } from './HighlightedText';
import { ResultCard } from './ResultCard';

const KIND_ICONS = { note: 'document-text', message: 'bookmark', file: 'attach' } as const;

interface FavoriteResultProps {
  favorite: SearchableFavorite;
  terms: string[];
  isSelected: boolean;
}

export function FavoriteResult({ favorite, terms, isSelected }: FavoriteResultProps): ReactNode {
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  const isShared = 'conversationId' in favorite;
  const searchText = getFavoriteSearchText(favorite);

  function renderTitle(): ReactNode {
    if (favorite.kind !== 'note') return translateSourceNames(favorite.source, t).senderName;
    return favorite.title.trim() ? <HighlightedText text={favorite.title} terms={terms} /> : t('favorites.untitled');
  }

  function openFavorite(): void {
    if (isShared) openDetail('SharedNote', { conversationId: favorite.conversationId, noteId: favorite.id });
    else openDetail(favorite.kind === 'note' ? 'NoteEditor' : 'SavedItem', { favoriteId: favorite.id });
  }

  return (
    <ResultCard
      leading={<IconCircle icon={isShared ? 'people' : KIND_ICONS[favorite.kind]} size={40} />}
      title={renderTitle()}
      timeMs={favorite.updatedAt}
      isSelected={isSelected}
      onPress={openFavorite}
    >
      <HighlightedText text={favorite.kind === 'file' ? formatFileName(searchText) : searchText} terms={terms} />
    </ResultCard>
  );
}
