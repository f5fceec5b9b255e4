// A clearing action that states what it frees, in its row and in its confirmation.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { formatByteSize } from '../../i18n/byteSizeText';
import { SettingsRow } from '../common/SettingsRow';

const CLEAR_ACTIONS = {
  media: {
    icon: 'images-outline',
    label: 'media.storage.clearMedia',
    title: 'media.storage.clearMediaTitle',
    body: 'media.storage.clearMediaBody',
  },
  shared: {
    icon: 'copy-outline',
    label: 'media.storage.clearShared',
    title: 'media.storage.clearMediaTitle',
    body: 'media.storage.clearSharedBody',
  },
  selection: {
    icon: 'images-outline',
    label: 'media.storage.clearMedia',
    title: 'media.storage.clearSelectedTitle',
    body: 'media.storage.clearMediaBody',
  },
  history: {
    icon: 'trash-outline',
    label: 'chats.clearHistory',
    title: 'chats.clearHistoryTitle',
    body: 'media.storage.clearHistoryBody',
  },
  cache: {
    icon: 'sparkles-outline',
    label: 'media.storage.clearCache',
    title: 'media.storage.clearCacheTitle',
    body: 'media.storage.clearCacheBody',
  },
} as const;

interface ClearActionRowProps {
  action: keyof typeof CLEAR_ACTIONS;
  bytes: number;
  onConfirm(): Promise<void>;
  /** Runs before the confirmation opens. */
  onPress?(): void;
  disabled?: boolean;
}

export function ClearActionRow({ action, bytes, onConfirm, onPress, disabled }: ClearActionRowProps): ReactNode {
  const { t } = useAppTranslation();
  const { requestConfirmation } = useOverlays();
  const { icon, label, title, body } = CLEAR_ACTIONS[action];
  const size = formatByteSize(bytes, t);

  function confirmAction(): void {
    onPress?.();
    requestConfirmation({ icon, title: t(title), body: t(body, { size }), confirmLabel: t('common.clear'), onConfirm });
  }

  return (
    <SettingsRow
      icon={icon}
      label={t(label)}
      description={t('media.storage.frees', { size })}
      isDestructive={action === 'history'}
      disabled={disabled}
      onPress={confirmAction}
    />
  );
}
