// What a link leads to: a person, a group, or the notice that it no longer works.
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { hasErrorReason } from '../../domain/common/errors';
import { openInvitationContract, type InvitationAction } from '../../domain/invitation/invitationCallables';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServerValue } from '../../hooks/useServerValue';
import { EmptyState } from '../common/EmptyState';
import { ScrollColumn } from '../common/ScrollColumn';
import { GroupInvitation } from './GroupInvitation';
import { PersonProfile } from './PersonProfile';
import { RequestStatus } from './RequestStatus';

export function InvitationView({ token }: { token: string }): ReactNode {
  const { t } = useAppTranslation();
  const { callFunction } = useAccountClient();
  const { finishScreen, openTab } = useAppNavigation();
  const fetchPreview = useCallback(
    (action: InvitationAction = 'view') => callFunction(openInvitationContract, { token, action }),
    [callFunction, token],
  );
  const { value: preview, error, setValue, reloadValue } = useServerValue(fetchPreview);
  const openChat = useCallback(
    (conversationId: string) => {
      finishScreen();
      openTab('Chats', [{ name: 'Conversation', params: { conversationId } }]);
    },
    [finishScreen, openTab],
  );

  if (hasErrorReason(error, 'invitations.errors.invalidLink'))
    return <EmptyState icon="unlink-outline" text={t('invitations.errors.invalidLink')} />;
  if (!preview) return <RequestStatus error={error} onRetry={reloadValue} />;
  return (
    <ScrollColumn contentContainerStyle={styles.column}>
      {preview.kind === 'user' ? (
        <PersonProfile profile={preview.profile} onOpenChat={openChat} />
      ) : (
        <GroupInvitation
          preview={preview}
          onAction={(action) => fetchPreview(action).then(setValue)}
          onOpenChat={openChat}
        />
      )}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 440, paddingTop: 32 } });
