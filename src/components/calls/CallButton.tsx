// Starts a call from a conversation's header (`icon`) or from Contact Info (`tile`).
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useChat } from '../../hooks/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionTile } from '../common/ActionTile';
import { IconButton } from '../common/IconButton';
import { useChatCaller } from './useChatCaller';

interface CallButtonProps {
  conversationId: string;
  variant?: 'icon' | 'tile';
}

export function CallButton({ conversationId, variant = 'icon' }: CallButtonProps): ReactNode {
  const { t } = useAppTranslation();
  const callChat = useChatCaller();
  const isOnline = useIsOnline();
  const chat = useChat(conversationId);
  const offlineNotice = isOnline ? undefined : t('calls.errors.offline');
  const handlePress = (): void => chat && callChat(chat);

  useAppCommands(variant === 'icon' ? { call: handlePress } : {});

  const props = { icon: 'call-outline', label: t('calls.call'), onPress: handlePress } as const;
  if (variant === 'tile') return <ActionTile {...props} description={offlineNotice} />;
  // Offline it is dimmed but not disabled, so that a press can give the reason.
  return <IconButton {...props} accessibilityHint={offlineNotice} style={!isOnline && { opacity: 0.5 }} />;
}
