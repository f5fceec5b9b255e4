// The content of the sheet that changes a group's photo and description.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { GROUP_DESCRIPTION_LIMIT } from '../../domain/conversation/conversationLimits';
import { groupDescriptionSchema } from '../../domain/conversation/groupCallables';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { FormField } from '../common/FormField';
import { ScrollColumn } from '../common/ScrollColumn';
import { AvatarField } from '../media/AvatarField';

export function GroupDetailsForm({ chat, onSaved }: { chat: Chat; onSaved(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { media, messaging } = useAccountClient();
  const [photoKey, setPhotoKey] = useState(chat.photoKey);
  const [input, setInput] = useState(chat.description);
  const { runAction, isPending, errorText } = useAsyncAction();
  const description = groupDescriptionSchema.safeParse(input).data;
  useUnsavedWork(photoKey !== chat.photoKey || description !== chat.description);

  async function saveDetails(): Promise<void> {
    if (description === undefined) return;
    if (photoKey !== chat.photoKey) {
      if (photoKey) await (await media.loadLibrary()).uploadAvatarObject(photoKey);
      await messaging.updateGroup(chat.id, { action: 'setPhoto', photoKey });
    }
    if (description !== chat.description)
      await messaging.updateGroup(chat.id, { action: 'setDescription', description });
    onSaved();
  }

  return (
    <ScrollColumn>
      <AvatarField profile={{ id: chat.id, displayName: chat.title, avatarKey: photoKey }} onChange={setPhotoKey} />
      <FormField
        multiline
        label={t('groups.description')}
        limit={GROUP_DESCRIPTION_LIMIT}
        value={input}
        helpText={t('groups.descriptionHelp')}
        errorText={description === undefined ? t('groups.errors.descriptionTooLong') : undefined}
        onChangeText={setInput}
        style={styles.description}
      />
      <ErrorText text={errorText} />
      <ActionButton label={t('common.save')} isPending={isPending} onPress={() => runAction(saveDetails)} />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ description: { height: 110, paddingVertical: 10, textAlignVertical: 'top' } });
