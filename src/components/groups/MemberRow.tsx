// One member in Group Info.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { PublicProfile } from '../../domain/account/user';
import { MIN_GROUP_MEMBER_COUNT } from '../../domain/conversation/conversationLimits';
import { useChat } from '../../hooks/useChat';
import { useOverlays } from '../../hooks/useOverlays';
import { GlassCard } from '../common/GlassCard';
import { IconButton } from '../common/IconButton';
import { ProfileSummary } from '../common/ProfileSummary';

interface MemberRowProps {
  conversationId: string;
  profile: PublicProfile;
  isOwner: boolean;
  isRemovable: boolean;
}

export function MemberRow({ conversationId, profile, isOwner, isRemovable }: MemberRowProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, userId } = useAccountClient();
  const { requestConfirmation, showToast } = useOverlays();
  const isAtMinimum = (useChat(conversationId)?.memberCount ?? 0) <= MIN_GROUP_MEMBER_COUNT;
  const name = profile.displayName;
  const detail = [profile.id === userId && t('chats.you'), isOwner && t('groups.owner')].filter(Boolean).join(' · ');
  const confirmRemoval = (): void =>
    requestConfirmation({
      title: t('groups.removeTitle', { name }),
      body: t('groups.removeBody'),
      confirmLabel: t('groups.remove'),
      icon: 'person-remove-outline',
      onConfirm: () => messaging.updateGroup(conversationId, { action: 'remove', userId: profile.id }),
    });
  return (
    <GlassCard testID="member-row" style={styles.card}>
      <ProfileSummary profile={profile} detail={detail}>
        {isRemovable && (
          <IconButton
            icon="person-remove-outline"
            iconSize={20}
            tone="destructive"
            label={t('groups.removeMember', { name })}
            onPress={
              isAtMinimum ? () => showToast({ title: t('groups.errors.tooFew'), isError: true }) : confirmRemoval
            }
          />
        )}
      </ProfileSummary>
    </GlassCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
