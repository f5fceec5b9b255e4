// Shown by the error boundary.
import type { ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { BrandPanel } from '../components/common/BrandPanel';
import { useAppTranslation } from '../context/TranslationContext';

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <BrandPanel title={t('common.crashTitle')} helpText={t('common.crashBody')}>
      <ActionButton label={t('common.restart')} onPress={onRestart} />
    </BrandPanel>
  );
}
