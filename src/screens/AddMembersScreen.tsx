// Adds the owner's contacts to a group.
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ErrorText } from '../components/common/ErrorText';
import { RowFrame } from '../components/common/RowList';
import { ContactPicker } from '../components/groups/ContactPicker';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useChat } from '../hooks/useChat';
import { useRefusedMembers } from '../hooks/useRefusedMembers';
import { useUnsavedWork } from '../hooks/useUnsavedWork';
import type { ScreenProps } from '../types/routes';

export function AddMembersScreen({ route }: ScreenProps<'AddMembers'>): ReactNode {
  const { t } = useAppTranslation();
  const { conversationId } = route.params;
  const { messaging } = useAccountClient();
  const memberIds = useChat(conversationId)?.memberIds;
  const [userIds, setUserIds] = useState<string[]>([]);
  const { runAction, isPending, errorText } = useAsyncAction();
  const { finishScreen } = useAppNavigation();
  const { refusalText } = useRefusedMembers(userIds);
  useUnsavedWork(userIds.length > 0);

  const submitMembers = (): Promise<void> =>
    runAction(async () => {
      await messaging.updateGroup(conversationId, { action: 'add', userIds });
      finishScreen();
    });

  return (
    <DetailScreenLayout
      title={t('groups.addMembers')}
      actions={
        <ActionButton
          isCompact
          label={t('contacts.add')}
          disabled={userIds.length === 0}
          isPending={isPending}
          onPress={submitMembers}
          style={{ marginRight: 8 }}
        />
      }
    >
      <RowFrame>
        <ErrorText text={refusalText ?? errorText} />
      </RowFrame>
      <ContactPicker selectedIds={userIds} excludedIds={memberIds} onChangeSelection={setUserIds} />
    </DetailScreenLayout>
  );
}
