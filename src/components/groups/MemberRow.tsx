// One member in Group Info.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { PublicProfile } from '../../domain/account/user';
import { MIN_GROUP_MEMBER_COUNT } from '../../domain/conversation/conversationLimits';
import { useChat } from '../../hooks/useChat';
import { useOverlays } from '../../hooks/useOverlays';
import { IconButton } from '../common/IconButton';
import { PressableCard } from '../common/PressableCard';
import { ProfileSummary } from '../common/ProfileSummary';
import { MemberProfile } from '../people/MemberProfile';

interface MemberRowProps {
  conversationId: string;
  profile: PublicProfile;
  isOwner: boolean;
  isRemovable: boolean;
}

export function MemberRow({ conversationId, profile, isOwner, isRemovable }: MemberRowProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, userId } = useAccountClient();
  const { openSheet, requestConfirmation, showToast } = useOverlays();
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
  const openProfile = (): void =>
    openSheet({
      title: t('contacts.profileTitle'),
      renderContent: (closeSheet) => (
        <MemberProfile conversationId={conversationId} memberId={profile.id} onClose={closeSheet} />
      ),
    });
  return (
    <View style={styles.row}>
      <PressableCard testID="member-row" onPress={openProfile} style={isRemovable && styles.removableCard}>
        <ProfileSummary profile={profile} detail={detail} />
      </PressableCard>
      {/* A sibling, because a button cannot contain another. */}
      {isRemovable && (
        <IconButton
          icon="person-remove-outline"
          iconSize={20}
          tone="destructive"
          label={t('groups.removeMember', { name })}
          onPress={isAtMinimum ? () => showToast({ title: t('groups.errors.tooFew'), isError: true }) : confirmRemoval}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  removableCard: { paddingRight: 68 },
  removeButton: { position: 'absolute', right: 14 },
});
