// The composer, or the reason why the user cannot write in this chat.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import { useContactRelation } from '../../hooks/useContactEntries';
import { InlineBanner } from '../common/InlineBanner';
import { ContactActionButton } from '../contacts/ContactActionButton';
import { MessageComposer } from './MessageComposer';

export function ConversationFooter({ chat: { id, peer, isMember } }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const relation = useContactRelation(peer?.id);
  if (isDeletedProfile(peer)) return <InlineBanner icon="lock-closed-outline" text={t('account.deletedNotice')} />;
  if (!isMember) return <InlineBanner icon="lock-closed-outline" text={t('groups.formerMember')} />;
  return (
    <>
      {peer && relation === 'blocked' && (
        <InlineBanner icon="ban-outline" text={t('contacts.blockedBanner', { name: peer.displayName })}>
          <ContactActionButton peerId={peer.id} action="unblock" />
        </InlineBanner>
      )}
      <MessageComposer conversationId={id} />
    </>
  );
}
