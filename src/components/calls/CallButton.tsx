// Starts a call from a conversation's header (`icon`) or from Contact Info (`tile`).
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useCallStarter } from '../../hooks/useCallStarter';
import { useChat } from '../../hooks/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOverlays } from '../../hooks/useOverlays';
import { ActionTile } from '../common/ActionTile';
import { createLazyComponent } from '../common/createLazyComponent';
import { IconButton } from '../common/IconButton';

const CallMemberPicker = createLazyComponent(async () => (await import('./CallMemberPicker')).CallMemberPicker);

interface CallButtonProps {
  conversationId: string;
  variant?: 'icon' | 'tile';
}

export function CallButton({ conversationId, variant = 'icon' }: CallButtonProps): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet, showToast } = useOverlays();
  const startCall = useCallStarter();
  const isOnline = useIsOnline();
  const peer = useChat(conversationId)?.peer;
  const offlineNotice = isOnline ? undefined : t('calls.errors.offline');

  function handlePress(): void {
    if (offlineNotice) return showToast({ title: offlineNotice, icon: 'cloud-offline-outline' });
    if (peer) return void startCall(peer.id);
    openSheet({
      title: t('calls.pickMemberTitle'),
      renderContent: (closeSheet) => (
        <CallMemberPicker
          conversationId={conversationId}
          onSelect={(memberId) => {
            closeSheet();
            void startCall(memberId);
          }}
        />
      ),
    });
  }

  useAppCommands(variant === 'icon' ? { call: handlePress } : {});

  const props = { icon: 'call-outline', label: t('calls.call'), onPress: handlePress } as const;
  if (variant === 'tile') return <ActionTile {...props} description={offlineNotice} />;
  // Offline it is dimmed but not disabled, so that a press can give the reason.
  return <IconButton {...props} accessibilityHint={offlineNotice} style={!isOnline && { opacity: 0.5 }} />;
}
