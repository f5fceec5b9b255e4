// The content of the sheet that shows and manages a personal link or, with `conversationId`, a group's.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import type { IconName } from '../../types/overlays';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';
import { LinkCard } from './LinkCard';
import { RequestStatus } from './RequestStatus';
import { useInvitationLink } from './useInvitationLink';

export function LinkSettings({ conversationId }: { conversationId: string | null }): ReactNode {
  const { t } = useAppTranslation();
  const { requestConfirmation } = useOverlays();
  const { link, error, isChanging, reloadLink, changeLink } = useInvitationLink(conversationId);

  if (link === undefined) return <RequestStatus error={error} onRetry={reloadLink} />;
  if (link === null) {
    return (
      <EmptyState icon="qr-code-outline" text={t('invitations.noLink')}>
        <ActionButton
          label={t('invitations.create')}
          isPending={isChanging}
          onPress={() => changeLink({ action: 'create' })}
        />
      </EmptyState>
    );
  }

  function renderRevocationRow(action: 'reset' | 'disable', icon: IconName): ReactNode {
    const label = t(`invitations.${action}`);
    const confirmation = { icon, title: t(`invitations.${action}Title`), body: t('invitations.revocationBody') };
    const onConfirm = (): Promise<void> => changeLink({ action });
    return (
      <SettingsRow
        isDestructive
        icon={icon}
        label={label}
        onPress={() => requestConfirmation({ ...confirmation, confirmLabel: label, onConfirm })}
      />
    );
  }

  const groupHelpKey = link.requiresApproval ? 'invitations.approvalLinkHelp' : 'invitations.groupHelp';
  return (
    <ScrollColumn>
      <LinkCard token={link.token} helpText={t(conversationId ? groupHelpKey : 'invitations.personalHelp')} />
      {conversationId && (
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('invitations.approval')}
          isChecked={link.requiresApproval}
          aria-busy={isChanging}
          onPress={() => changeLink({ action: 'setApproval', requiresApproval: !link.requiresApproval })}
        />
      )}
      {renderRevocationRow('reset', 'refresh-outline')}
      {conversationId && renderRevocationRow('disable', 'unlink-outline')}
    </ScrollColumn>
  );
}
