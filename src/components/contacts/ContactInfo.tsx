// Contact Info.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { PublicProfile } from '../../domain/account/user';
import type { Chat } from '../../domain/conversation/conversation';
import { useBlockConfirmation } from '../../hooks/useBlockConfirmation';
import { useContactRelation } from '../../hooks/useContactEntries';
import { useOverlays } from '../../hooks/useOverlays';
import { CallButton } from '../calls/CallButton';
import { ChatActionTiles, ChatIdentity, ClearHistoryRow } from '../chats/ChatInfoSections';
import { DetailScreenLayout } from '../common/DetailScreenLayout';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';
import { SharedMediaSection } from '../media/SharedMediaSection';

export function ContactInfo({ chat, peer }: { chat: Chat; peer: PublicProfile }): ReactNode {
  const { t } = useAppTranslation();
  const { contacts } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const confirmBlock = useBlockConfirmation();
  const relation = useContactRelation(peer.id);
  return (
    <DetailScreenLayout title={t('contacts.infoTitle')}>
      <ScrollColumn>
        <ChatIdentity chat={chat} subtitle={isDeletedProfile(peer) ? t('account.deletedNotice') : `@${peer.handle}`} />
        <ChatActionTiles chat={chat}>
          {relation === 'contact' && <CallButton conversationId={chat.id} variant="tile" />}
        </ChatActionTiles>
        <SharedMediaSection conversationId={chat.id} />
        <ClearHistoryRow conversationId={chat.id} />
        {relation === 'blocked' && (
          <SettingsRow
            icon="ban-outline"
            label={t('contacts.unblock')}
            onPress={() => runWithErrorToast(() => contacts.updateLink(peer.id, 'unblock'))}
          />
        )}
        {relation === 'contact' && (
          <SettingsRow
            isDestructive
            icon="ban-outline"
            label={t('contacts.block')}
            onPress={() => confirmBlock(peer)}
          />
        )}
      </ScrollColumn>
    </DetailScreenLayout>
  );
}
