// Shown in a desktop window while another one owns the local store.
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { BrandPanel } from '../components/common/BrandPanel';
import { ConfirmDialog } from '../components/overlays/ConfirmDialog';
import { useAppServices } from '../context/AppContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAsyncAction } from '../hooks/useAsyncAction';

export function OpenElsewhereScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { instanceLock } = useAppServices().adapters;
  const { runAction, isPending } = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestTakeover(): Promise<void> {
    if (await instanceLock.hasUnsavedWorkElsewhere()) setIsConfirming(true);
    else await instanceLock.takeOverLock();
  }

  return (
    <>
      <BrandPanel title={t('common.openElsewhereTitle')} helpText={t('common.openElsewhereBody')}>
        <ActionButton label={t('common.useHere')} isPending={isPending} onPress={() => runAction(requestTakeover)} />
      </BrandPanel>
      {isConfirming && (
        <ConfirmDialog
          icon="swap-horizontal"
          title={t('navigation.takeoverTitle')}
          body={t('navigation.takeoverBody')}
          confirmLabel={t('common.useHere')}
          onConfirm={() => runAction(instanceLock.takeOverLock)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
