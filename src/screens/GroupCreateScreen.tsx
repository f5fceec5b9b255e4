// Creates a group from a name and at least two contacts.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ErrorText } from '../components/common/ErrorText';
import { RowFrame } from '../components/common/RowList';
import { ContactPicker } from '../components/groups/ContactPicker';
import { GroupNameField } from '../components/groups/GroupNameField';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { groupTitleSchema } from '../domain/common/inputSchemas';
import { MIN_GROUP_MEMBER_COUNT } from '../domain/conversation/conversationLimits';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRefusedMembers } from '../hooks/useRefusedMembers';
import { useUnsavedWork } from '../hooks/useUnsavedWork';

export function GroupCreateScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, adapters } = useAccountClient();
  const { finishScreen } = useAppNavigation();
  // One id for every attempt, so that a retry after a lost response does not create a second group.
  const [conversationId] = useState(adapters.generateId);
  const [titleInput, setTitleInput] = useState('');
  const [userIds, setUserIds] = useState<string[]>([]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { runAction, isPending, errorText } = useAsyncAction();
  const hasMinMemberCount = userIds.length + 1 >= MIN_GROUP_MEMBER_COUNT;
  const { refusalText } = useRefusedMembers(userIds);
  useUnsavedWork(titleInput.trim() !== '' || userIds.length > 0);

  function submitGroup(): void {
    setHasSubmitted(true);
    const title = groupTitleSchema.safeParse(titleInput).data;
    if (!title || !hasMinMemberCount) return;
    void runAction(async () => {
      await messaging.updateGroup(conversationId, { action: 'create', title, userIds });
      finishScreen('Conversation', { conversationId });
    });
  }

  return (
    <DetailScreenLayout
      title={t('groups.newGroup')}
      actions={
        <ActionButton
          isCompact
          label={t('groups.create')}
          isPending={isPending}
          onPress={submitGroup}
          style={styles.action}
        />
      }
    >
      <RowFrame>
        <View style={styles.nameField}>
          <GroupNameField autoFocus hasSubmitted={hasSubmitted} value={titleInput} onChangeText={setTitleInput} />
        </View>
        <ErrorText
          text={hasSubmitted && !hasMinMemberCount ? t('groups.errors.selectTwo') : (refusalText ?? errorText)}
        />
      </RowFrame>
      <ContactPicker selectedIds={userIds} onChangeSelection={setUserIds} />
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({ action: { marginRight: 8 }, nameField: { marginTop: 8 } });
