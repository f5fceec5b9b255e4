// The content of the sheet in which a group's owner approves or declines join requests.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { GlassCard } from '../common/GlassCard';
import { ProfileSummary } from '../common/ProfileSummary';
import { ScrollColumn } from '../common/ScrollColumn';
import { RequestStatus } from './RequestStatus';
import { useInvitationLink } from './useInvitationLink';

export function JoinRequestList({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { link, error, isChanging, reloadLink, changeLink } = useInvitationLink(conversationId);
  if (link === undefined) return <RequestStatus error={error} onRetry={reloadLink} />;
  if (!link?.requesters.length) return <EmptyState icon="checkmark-done-outline" text={t('invitations.noRequests')} />;
  return (
    <ScrollColumn>
      {link.requesters.map((profile) => (
        <GlassCard key={profile.id} testID="join-request" style={styles.card}>
          <ProfileSummary profile={profile} />
          <View style={styles.actions}>
            {(['decline', 'approve'] as const).map((action) => (
              <ActionButton
                key={action}
                isCompact
                variant={action === 'approve' ? 'primary' : 'secondary'}
                label={t(action === 'approve' ? 'invitations.approve' : 'contacts.decline')}
                disabled={isChanging}
                onPress={() => changeLink({ action, userId: profile.id })}
                style={styles.action}
              />
            ))}
          </View>
        </GlassCard>
      ))}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 10 },
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
