// The content of the sheet that a group member's row or avatar opens.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useChat } from '../../hooks/useChat';
import { useOverlays } from '../../hooks/useOverlays';
import { LoadingState } from '../common/EmptyState';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';
import { PersonProfile } from './PersonProfile';

interface MemberProfileProps {
  conversationId: string;
  memberId: string;
  onClose(): void;
}

export function MemberProfile({ conversationId, memberId, onClose }: MemberProfileProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, userId } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  const { requestConfirmation } = useOverlays();
  const chat = useChat(conversationId);
  const profile = chat?.profiles[memberId];
  if (!profile) return <LoadingState />;

  function openChat(directChatId: string): void {
    onClose();
    pushDetail('Conversation', { conversationId: directChatId });
  }
  const confirmTransfer = (): void =>
    requestConfirmation({
      title: t('groups.makeOwnerTitle', { name: profile.displayName }),
      body: t('groups.makeOwnerBody'),
      confirmLabel: t('groups.makeOwner'),
      icon: 'key-outline',
      onConfirm: () => messaging.updateGroup(conversationId, { action: 'transfer', userId: memberId }).then(onClose),
    });

  return (
    <ScrollColumn>
      <PersonProfile profile={profile} onOpenChat={openChat} onCall={onClose}>
        {chat.isMember && chat.ownerId === userId && chat.memberIds.includes(memberId) && (
          <SettingsRow icon="key-outline" label={t('groups.makeOwner')} onPress={confirmTransfer} />
        )}
      </PersonProfile>
    </ScrollColumn>
  );
}
