// Opens menus of the microphones and the output devices, on desktop.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { DEFAULT_DEVICE_ID } from '../../domain/call/localCall';
import { useOverlays } from '../../hooks/useOverlays';
import { listBrowserDevices } from '../../services/calls/browserDevices';
import { CallControlButton } from './CallControlButton';
import type { AudioDeviceButtonsProps } from './callViewProps';

interface DeviceMenuButtonProps {
  kind: 'audioinput' | 'audiooutput';
  selectedId: string;
  disabled: boolean;
  onSelect(deviceId: string): void;
}

function DeviceMenuButton({ kind, selectedId, disabled, onSelect }: DeviceMenuButtonProps): ReactNode {
  const { t } = useAppTranslation();
  const { openMenu } = useOverlays();

  async function openDeviceMenu(button: Element): Promise<void> {
    const devices = [
      { deviceId: DEFAULT_DEVICE_ID, label: t('calls.defaultDevice') },
      ...(await listBrowserDevices(kind)),
    ];
    openMenu({
      anchor: button.getBoundingClientRect(),
      items: devices.map(({ deviceId, label }) => ({
        label,
        icon: deviceId === selectedId ? 'checkmark-circle' : 'ellipse-outline',
        onSelect: () => onSelect(deviceId),
      })),
    });
  }

  return (
    <CallControlButton
      label={t(kind === 'audioinput' ? 'calls.microphone' : 'calls.speaker')}
      icon={kind === 'audioinput' ? 'options-outline' : 'volume-high-outline'}
      aria-haspopup="menu"
      disabled={disabled}
      onPress={({ currentTarget }) => openDeviceMenu(currentTarget as unknown as Element)}
    />
  );
}

export function AudioDeviceButtons({ call, controls, onSelectOutput }: AudioDeviceButtonsProps): ReactNode {
  const disabled = call.phase === 'ended';
  return (
    <>
      <DeviceMenuButton
        kind="audioinput"
        selectedId={call.microphoneId}
        disabled={disabled}
        onSelect={controls.selectMicrophone}
      />
      <DeviceMenuButton kind="audiooutput" selectedId={call.outputId} disabled={disabled} onSelect={onSelectOutput} />
    </>
  );
}
