// The offline, rate limit and storage notices.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { IconButton } from './IconButton';
import { InlineBanner } from './InlineBanner';

export function StatusBanners(): ReactNode {
  const { t } = useAppTranslation();
  const isOnline = useIsOnline();
  const { storage, sendPause } = useAccountClient();
  const { status } = storage;
  const { isPaused } = useStore(sendPause.store);
  const { isWriteFailing, hasUnreadableWork } = useStore(status);
  return (
    <>
      {!isOnline && <InlineBanner icon="cloud-offline-outline" text={t('common.offlineBanner')} />}
      {isOnline && isPaused && <InlineBanner icon="time-outline" text={t('safety.messageLimit')} />}
      {isWriteFailing && <InlineBanner isError icon="warning-outline" text={t('common.storageFullBanner')} />}
      {hasUnreadableWork && (
        <InlineBanner isError icon="warning-outline" text={t('common.unreadableWorkBanner')}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => status.setState({ hasUnreadableWork: false })}
          />
        </InlineBanner>
      )}
    </>
  );
}
