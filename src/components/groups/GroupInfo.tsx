// Group Info.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { useMemberProfiles } from '../../hooks/useChat';
import { useOverlays } from '../../hooks/useOverlays';
import { ChatActionTiles, ChatIdentity, ClearHistoryRow } from '../chats/ChatInfoSections';
import { DetailScreenLayout } from '../common/DetailScreenLayout';
import { RowFrame, RowList } from '../common/RowList';
import { SectionLabel } from '../common/SectionLabel';
import { SettingsRow } from '../common/SettingsRow';
import { SharedMediaSection } from '../media/SharedMediaSection';
import { ReportRow } from '../people/ReportRow';
import { MemberRow } from './MemberRow';
import { OwnerRows } from './OwnerRows';

export function GroupInfo({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, userId } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const { ownerId, memberIds } = chat;
  const profiles = useMemberProfiles(chat.id);
  const canManage = chat.isMember && ownerId === userId;
  const memberCountText = t('groups.memberCount', { count: chat.memberCount });

  const confirmLeaving = (): void =>
    requestConfirmation({
      title: t('groups.leaveTitle'),
      body: t(canManage && chat.memberCount > 1 ? 'groups.leaveOwnerBody' : 'groups.leaveBody'),
      confirmLabel: t('groups.leave'),
      icon: 'exit-outline',
      onConfirm: () => messaging.updateGroup(chat.id, { action: 'leave' }),
    });

  return (
    <DetailScreenLayout title={t('groups.infoTitle')}>
      <RowList
        data={chat.isMember ? memberIds.flatMap((id) => profiles[id] ?? []) : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item: profile }) => (
          <RowFrame>
            <MemberRow
              conversationId={chat.id}
              profile={profile}
              isOwner={profile.id === ownerId}
              isRemovable={canManage && profile.id !== userId}
            />
          </RowFrame>
        )}
        ListHeaderComponent={
          <RowFrame>
            <ChatIdentity chat={chat} subtitle={chat.isMember ? memberCountText : t('groups.formerMember')} />
            <ChatActionTiles chat={chat} />
            {canManage && <OwnerRows chat={chat} />}
            <SharedMediaSection conversationId={chat.id} />
            {chat.isMember && <SectionLabel text={memberCountText} />}
          </RowFrame>
        }
        ListFooterComponent={
          <RowFrame>
            <ClearHistoryRow conversationId={chat.id} />
            {chat.isMember && (
              <SettingsRow isDestructive icon="exit-outline" label={t('groups.leave')} onPress={confirmLeaving} />
            )}
            {!canManage && !chat.isRemovedGroup && <ReportRow subject={{ kind: 'group', conversationId: chat.id }} />}
          </RowFrame>
        }
      />
    </DetailScreenLayout>
  );
}
