// The export and account deletion rows under Me.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../../hooks/useAppNavigation';
import { SettingsRow } from '../common/SettingsRow';

export function AccountDataRows(): ReactNode {
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  const openName = useOpenDetail()?.name;
  return (
    <>
      <SettingsRow
        hasChevron
        icon="download-outline"
        label={t('account.export.title')}
        isSelected={openName === 'ExportData'}
        onPress={() => openDetail('ExportData')}
      />
      <SettingsRow
        hasChevron
        isDestructive
        icon="trash-outline"
        label={t('account.deletion.title')}
        isSelected={openName === 'DeleteAccount'}
        onPress={() => openDetail('DeleteAccount')}
      />
    </>
  );
}
