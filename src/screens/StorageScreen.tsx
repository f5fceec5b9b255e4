// What the account stores on this device, and the actions and settings that free space.
import type { ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { ClearActionRow } from '../components/media/ClearActionRow';
import { StorageBrowser } from '../components/media/StorageBrowser';
import { StorageLimitRows } from '../components/media/StorageLimitRows';
import { useAppTranslation } from '../context/TranslationContext';
import { useMediaLibrary } from '../hooks/useMediaLibrary';
import { useStorageUsage } from '../hooks/useStorageUsage';
import { getErrorText } from '../i18n/translator';

function StorageDetails(): ReactNode {
  const { t } = useAppTranslation();
  const library = useMediaLibrary();
  const { usage, error, retryMeasurement } = useStorageUsage();

  if (error) {
    return (
      <EmptyState icon="alert-circle-outline" text={getErrorText(error, t)}>
        <ActionButton isCompact label={t('common.tryAgain')} onPress={retryMeasurement} />
      </EmptyState>
    );
  }
  if (!usage || !library) return <LoadingState />;
  return (
    <StorageBrowser library={library} usage={usage}>
      <ClearActionRow action="cache" bytes={usage.clearableCacheBytes} onConfirm={library.clearCacheFiles} />
      <StorageLimitRows preferences={library.preferences} />
    </StorageBrowser>
  );
}

export function StorageScreen(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <DetailScreenLayout title={t('media.storage.title')}>
      <StorageDetails />
    </DetailScreenLayout>
  );
}
