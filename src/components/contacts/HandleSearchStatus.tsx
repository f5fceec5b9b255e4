// Why a handle search shows no row.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import type { HandleSearch } from '../../hooks/useHandleSearch';
import { getErrorText } from '../../i18n/translator';
import { EmptyState, LoadingState } from '../common/EmptyState';

export function HandleSearchStatus({ search, query }: { search: HandleSearch; query: string }): ReactNode {
  const { t } = useAppTranslation();
  switch (search.status) {
    case 'invalid':
      return (
        <EmptyState
          icon="at-outline"
          text={`${t('search.noMatch', { query })}\n${t('profile.errors.handleInvalid')}`}
        />
      );
    case 'failed':
      return <EmptyState icon="cloud-offline-outline" text={getErrorText(search.error, t)} />;
    case 'done':
      return <EmptyState icon="search-outline" text={t('contacts.noResult', { handle: search.handle })} />;
    default:
      return <LoadingState />;
  }
}
