// Shown by the error boundary.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/common/ActionButton';
import { BrandPanel } from '../components/common/BrandPanel';

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandPanel title={t('common.crashTitle')} helpText={t('common.crashBody')}>
      <ActionButton label={t('common.restart')} onPress={onRestart} />
    </BrandPanel>
  );
}
