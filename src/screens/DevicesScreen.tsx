// The account's signed-in devices.
import { useEffect, useState, type ReactNode } from 'react';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { InlineBanner } from '../components/common/InlineBanner';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { SectionLabel } from '../components/common/SectionLabel';
import { DeviceCard } from '../components/settings/DeviceCard';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { Device } from '../domain/account/user';
import { useIsOnline } from '../hooks/useIsOnline';
import { subscribeToDevices } from '../services/account/deviceList';

function DeviceList(): ReactNode {
  const { t } = useAppTranslation();
  const client = useAccountClient();
  const isOnline = useIsOnline();
  const [devices, setDevices] = useState<Device[]>();
  useEffect(() => subscribeToDevices(client, setDevices), [client]);

  if (!devices)
    return isOnline ? (
      <LoadingState />
    ) : (
      <EmptyState icon="cloud-offline-outline" text={t('settings.devices.offline')} />
    );
  const currentDevice = devices.find(({ id }) => id === client.deviceId);
  const otherDevices = devices.filter((device) => device !== currentDevice);
  return (
    <ScrollColumn>
      <InlineBanner hasMargin={false} icon="information-circle-outline" text={t('settings.devices.help')} />
      {currentDevice && <DeviceCard device={currentDevice} />}
      <SectionLabel text={t('settings.devices.otherSection')} />
      {otherDevices.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
      {otherDevices.length === 0 && (
        <EmptyState icon="laptop-outline" text={t('settings.devices.empty', { email: client.email })} />
      )}
    </ScrollColumn>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <DetailScreenLayout title={t('settings.devices.title')}>
      <DeviceList />
    </DetailScreenLayout>
  );
}
