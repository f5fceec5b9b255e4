// The content of the Rename sheet.
import { useState, type ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { groupTitleSchema } from '../../domain/common/inputSchemas';
import type { Chat } from '../../domain/conversation/conversation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { ScrollColumn } from '../common/ScrollColumn';
import { GroupNameField } from './GroupNameField';

export function RenameGroupForm({ chat, onSaved }: { chat: Chat; onSaved(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const [input, setInput] = useState(chat.title);
  const { runAction, isPending, errorText } = useAsyncAction();
  useUnsavedWork(input !== chat.title);

  function submitTitle(): void {
    const title = groupTitleSchema.safeParse(input).data;
    if (title) void runAction(() => messaging.updateGroup(chat.id, { action: 'rename', title }).then(onSaved));
  }

  return (
    <ScrollColumn>
      <GroupNameField autoFocus hasSubmitted value={input} onChangeText={setInput} onSubmitEditing={submitTitle} />
      <ErrorText text={errorText} />
      <ActionButton label={t('common.save')} isPending={isPending} onPress={submitTitle} />
    </ScrollColumn>
  );
}
