// A group as its link shows it, with Join.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import type { GroupPreview, InvitationAction } from '../../domain/invitation/invitationCallables';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useChat } from '../../hooks/useChat';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { IdentityHeader } from '../common/IdentityHeader';
import { InlineBanner } from '../common/InlineBanner';
import { ThemedText } from '../common/ThemedText';
import { ReportRow } from './ReportRow';

interface GroupInvitationProps {
  preview: GroupPreview;
  onAction(action: InvitationAction): Promise<void>;
  onOpenChat(conversationId: string): void;
}

export function GroupInvitation({ preview, onAction, onOpenChat }: GroupInvitationProps): ReactNode {
  const { t } = useAppTranslation();
  const { conversationId, title, description, photoKey, memberCount } = preview;
  const { runAction, isPending, errorText } = useAsyncAction();
  const [hasRequestedJoin, setHasRequestedJoin] = useState(false);
  const isVisible = useIsScreenVisible();
  const isMember = useChat(conversationId)?.isMember;
  const status = isMember ? 'member' : preview.status;
  // The chat opens once it has reached this device, which can precede the response or follow an approval.
  useEffect(() => {
    if (hasRequestedJoin && isMember && isVisible) onOpenChat(conversationId);
  }, [hasRequestedJoin, isMember, isVisible, conversationId, onOpenChat]);

  function requestJoin(): void {
    setHasRequestedJoin(true);
    void runAction(() => onAction('join'));
  }

  return (
    <>
      <IdentityHeader
        subject={{ id: conversationId, displayName: title, avatarKey: photoKey }}
        subtitle={t('groups.memberCount', { count: memberCount })}
        description={description}
      />
      {(status === 'open' || status === 'needsApproval') && (
        <>
          <ActionButton
            label={t(status === 'open' ? 'invitations.join' : 'invitations.askToJoin')}
            isPending={isPending}
            onPress={requestJoin}
          />
          <ThemedText variant="help" tone="secondary" style={styles.help}>
            {t('invitations.joinHelp')}
          </ThemedText>
        </>
      )}
      {status === 'requested' && (
        <>
          <InlineBanner icon="time-outline" hasMargin={false} text={t('invitations.statuses.requested')} />
          <ActionButton
            variant="secondary"
            label={t('contacts.cancelRequest')}
            isPending={isPending}
            onPress={() => runAction(() => onAction('withdraw'))}
          />
        </>
      )}
      {status === 'member' && (
        <ActionButton label={t('invitations.openChat')} onPress={() => onOpenChat(conversationId)} />
      )}
      {(status === 'full' || status === 'removed') && (
        <InlineBanner icon="lock-closed-outline" hasMargin={false} text={t(`invitations.statuses.${status}`)} />
      )}
      <ErrorText text={errorText} />
      <ReportRow subject={{ kind: 'group', conversationId }} />
    </>
  );
}

const styles = StyleSheet.create({ help: { marginBottom: 16, textAlign: 'center' } });
