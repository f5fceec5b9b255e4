// A button that changes a contact link.
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { ActionButton } from '../common/ActionButton';

const ACTIONS = {
  request: { labelKey: 'contacts.add', variant: 'primary' },
  accept: { labelKey: 'contacts.accept', variant: 'primary' },
  decline: { labelKey: 'contacts.decline', variant: 'secondary' },
  cancel: { labelKey: 'contacts.cancelRequest', variant: 'secondary' },
  unblock: { labelKey: 'contacts.unblock', variant: 'text' },
} as const;

interface ContactActionButtonProps {
  peerId: string;
  action: keyof typeof ACTIONS;
  style?: StyleProp<ViewStyle>;
}

export function ContactActionButton({ peerId, action, style }: ContactActionButtonProps): ReactNode {
  const { t } = useAppTranslation();
  const { contacts } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const { runAction, isPending } = useAsyncAction();
  const { labelKey, variant } = ACTIONS[action];
  const updateLink = (): Promise<void> => runAction(() => runWithErrorToast(() => contacts.updateLink(peerId, action)));
  return (
    <ActionButton
      isCompact
      variant={variant}
      label={t(labelKey)}
      isPending={isPending}
      onPress={updateLink}
      style={style}
    />
  );
}
