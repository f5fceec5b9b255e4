// The fallback of a screen whose chat is not on this device. A newly created chat syncs before the timeout.
import { useEffect, useState, type ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { DetailScreenLayout } from '../common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../common/EmptyState';

const ARRIVAL_TIMEOUT_MS = 5_000;

export function MissingChat(): ReactNode {
  const { t } = useAppTranslation();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <DetailScreenLayout title={t('common.appName')}>
      {hasTimedOut ? <EmptyState icon="chatbubbles-outline" text={t('chats.notFound')} /> : <LoadingState />}
    </DetailScreenLayout>
  );
}
