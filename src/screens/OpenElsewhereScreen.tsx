// Shown in a desktop window while another one owns the local store.
import type { ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { BrandPanel } from '../components/common/BrandPanel';
import { useAppServices } from '../context/AppContext';
import { useAppTranslation } from '../context/TranslationContext';

export function OpenElsewhereScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { instanceLock } = useAppServices().adapters;
  return (
    <BrandPanel title={t('common.openElsewhereTitle')} helpText={t('common.openElsewhereBody')}>
      <ActionButton label={t('common.useHere')} onPress={instanceLock.stealLock} />
    </BrandPanel>
  );
}
