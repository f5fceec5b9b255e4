// The composer, or the reason why the user cannot write in this chat.
import { useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useConversationStore } from '../../context/ConversationContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import { useContactRelation } from '../../hooks/useContactEntries';
import { InlineBanner } from '../common/InlineBanner';
import { RejectedEditNotice } from '../composer/RejectedEditNotice';
import { ContactActionButton } from '../contacts/ContactActionButton';
import { MessageComposer } from './MessageComposer';

function ComposerOrReason({ chat: { id, peer, isMember } }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const relation = useContactRelation(peer?.id);
  const isSelecting = useStore(useConversationStore(), ({ selectedIds }) => selectedIds.length > 0);
  if (isDeletedProfile(peer)) return <InlineBanner icon="lock-closed-outline" text={t('account.deletedNotice')} />;
  if (!isMember) return <InlineBanner icon="lock-closed-outline" text={t('groups.formerMember')} />;
  return (
    <>
      {peer && relation === 'blocked' && (
        <InlineBanner icon="ban-outline" text={t('contacts.blockedBanner', { name: peer.displayName })}>
          <ContactActionButton peerId={peer.id} action="unblock" />
        </InlineBanner>
      )}
      <MessageComposer conversationId={id} isHidden={isSelecting} />
    </>
  );
}

export function ConversationFooter({ chat }: { chat: Chat }): ReactNode {
  const { messaging } = useAccountClient();
  const rejectedEdit = useSyncExternalStore(messaging.subscribeToEdits, () => messaging.getRejectedEdit(chat.id));
  return (
    <>
      {rejectedEdit && <RejectedEditNotice edit={rejectedEdit} />}
      <ComposerOrReason chat={chat} />
    </>
  );
}
