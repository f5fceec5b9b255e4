// Shown in a desktop window while another one owns the local store.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/common/ActionButton';
import { BrandPanel } from '../components/common/BrandPanel';
import { useAppServices } from '../context/AppContext';

export function OpenElsewhereScreen(): ReactNode {
  const { t } = useTranslation();
  const { instanceLock } = useAppServices().adapters;
  return (
    <BrandPanel title={t('common.openElsewhereTitle')} helpText={t('common.openElsewhereBody')}>
      <ActionButton label={t('common.useHere')} onPress={instanceLock.stealLock} />
    </BrandPanel>
  );
}
