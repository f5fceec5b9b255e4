// Opens a menu of the output devices, on desktop.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { DEFAULT_OUTPUT_ID } from '../../domain/call/call';
import { useOverlays } from '../../hooks/useOverlays';
import { listBrowserOutputs } from '../../services/calls/browserOutputs';
import { CallControlButton } from './CallControlButton';
import type { SpeakerButtonProps } from './callViewProps';

export function SpeakerButton({ outputId, disabled, onSelect }: SpeakerButtonProps): ReactNode {
  const { t } = useAppTranslation();
  const { openMenu } = useOverlays();

  async function openOutputMenu(button: Element): Promise<void> {
    const outputs = [{ deviceId: DEFAULT_OUTPUT_ID, label: t('calls.defaultOutput') }, ...(await listBrowserOutputs())];
    openMenu({
      anchor: button.getBoundingClientRect(),
      items: outputs.map(({ deviceId, label }) => ({
        label,
        icon: deviceId === outputId ? 'checkmark-circle' : 'ellipse-outline',
        onSelect: () => onSelect(deviceId),
      })),
    });
  }

  return (
    <CallControlButton
      label={t('calls.speaker')}
      icon="volume-high-outline"
      aria-haspopup="menu"
      disabled={disabled}
      onPress={({ currentTarget }) => openOutputMenu(currentTarget as unknown as Element)}
    />
  );
}
