// Contact Info.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { PublicProfile } from '../../domain/account/user';
import type { Chat } from '../../domain/conversation/conversation';
import { useContactRelation } from '../../hooks/useContactEntries';
import { getHandleText } from '../../i18n/profileText';
import { CallButton } from '../calls/CallButton';
import { ChatActionTiles, ChatIdentity, ClearHistoryRow } from '../chats/ChatInfoSections';
import { DetailScreenLayout } from '../common/DetailScreenLayout';
import { ScrollColumn } from '../common/ScrollColumn';
import { SharedMediaSection } from '../media/SharedMediaSection';
import { NicknameRow } from '../people/NicknameRow';
import { SafetyRows } from '../people/SafetyRows';

export function ContactInfo({ chat, peer }: { chat: Chat; peer: PublicProfile }): ReactNode {
  const { t } = useAppTranslation();
  const relation = useContactRelation(peer.id);
  return (
    <DetailScreenLayout title={t('contacts.infoTitle')}>
      <ScrollColumn>
        <ChatIdentity chat={chat} subtitle={getHandleText(peer, t)} />
        <ChatActionTiles chat={chat}>
          {relation === 'contact' && <CallButton conversationId={chat.id} variant="tile" />}
        </ChatActionTiles>
        {relation === 'contact' && <NicknameRow peerId={peer.id} />}
        <SharedMediaSection conversationId={chat.id} />
        <ClearHistoryRow conversationId={chat.id} />
        {!isDeletedProfile(peer) && <SafetyRows person={peer} />}
      </ScrollColumn>
    </DetailScreenLayout>
  );
}
