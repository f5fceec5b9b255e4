// The offline and storage-full notices.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { InlineBanner } from './InlineBanner';

export function StatusBanners(): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useDeviceStatus('isOnline');
  const { isWriteFailing } = useStore(useAccountClient().storage.status);
  return (
    <>
      {!isOnline && <InlineBanner icon="cloud-offline-outline" text={t('common.offlineBanner')} />}
      {isWriteFailing && <InlineBanner isError icon="warning-outline" text={t('common.storageFullBanner')} />}
    </>
  );
}
