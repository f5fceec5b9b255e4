// What a view shows until the server has answered: a spinner, or the failure with Try again.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { getErrorText } from '../../i18n/translator';
import { ActionButton } from '../common/ActionButton';
import { EmptyState, LoadingState } from '../common/EmptyState';

export function RequestStatus({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useAppTranslation();
  if (!error) return <LoadingState />;
  return (
    <EmptyState icon="cloud-offline-outline" text={getErrorText(error, t)}>
      <ActionButton isCompact label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
