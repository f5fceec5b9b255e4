// The rows of Group Info that only the owner has.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import { SettingsRow } from '../common/SettingsRow';
import { LinkSettings } from '../people/LinkSettings';
import { GroupDetailsForm } from './GroupDetailsForm';
import { RenameGroupForm } from './RenameGroupForm';

export function OwnerRows({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  const { openSheet } = useOverlays();
  return (
    <>
      <SettingsRow
        icon="qr-code-outline"
        label={t('invitations.groupTitle')}
        onPress={() =>
          openSheet({
            title: t('invitations.groupTitle'),
            renderContent: () => <LinkSettings conversationId={chat.id} />,
          })
        }
      />
      <SettingsRow
        hasChevron
        icon="person-add-outline"
        label={t('groups.addMembers')}
        onPress={() => pushDetail('AddMembers', { conversationId: chat.id })}
      />
      <SettingsRow
        icon="create-outline"
        label={t('groups.rename')}
        onPress={() =>
          openSheet({
            title: t('groups.renameTitle'),
            renderContent: (closeSheet) => <RenameGroupForm chat={chat} onSaved={closeSheet} />,
          })
        }
      />
      <SettingsRow
        icon="image-outline"
        label={t('groups.photoAndDescription')}
        onPress={() =>
          openSheet({
            title: t('groups.photoAndDescription'),
            renderContent: (closeSheet) => <GroupDetailsForm chat={chat} onSaved={closeSheet} />,
          })
        }
      />
    </>
  );
}
