// The Storage row under Me.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../../hooks/useAppNavigation';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { SettingsRow } from '../common/SettingsRow';

export function StorageSettingsRow(): ReactNode {
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  // Loads the code that measures storage before the row is pressed.
  const library = useMediaLibrary();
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
