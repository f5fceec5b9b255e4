// The Storage row under Me.
import { useEffect, type ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../../hooks/useAppNavigation';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { SettingsRow } from '../common/SettingsRow';
import { StorageScreen } from './lazyStorageScreen';

export function StorageSettingsRow(): ReactNode {
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  // Loads the code that measures and shows storage before the row is pressed. The screen reports a failed load.
  const library = useMediaLibrary();
  useEffect(() => void StorageScreen.preloadCode().catch(() => undefined), []);
  return (
    <SettingsRow
      hasChevron
      icon="pie-chart-outline"
      label={t('media.storage.title')}
      description={t('media.storage.description')}
      isSelected={useOpenDetail()?.name === 'Storage'}
      onPress={() => {
        library?.preloadUsage();
        openDetail('Storage');
      }}
    />
  );
}
