// The row that shows a contact's nickname, and the sheet that changes it.
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { DISPLAY_NAME_LIMIT } from '../../domain/account/accountLimits';
import { createOptionalTextSchema } from '../../domain/common/inputSchemas';
import { useOverlays } from '../../hooks/useOverlays';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { ActionButton } from '../common/ActionButton';
import { FormField } from '../common/FormField';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';

const nicknameSchema = createOptionalTextSchema(DISPLAY_NAME_LIMIT);

function NicknameForm({ peerId, onSaved }: { peerId: string; onSaved(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { nicknames } = useAccountClient().messaging;
  const storedNickname = useStore(nicknames, (state) => state[peerId] ?? '');
  const [input, setInput] = useState(storedNickname);
  const nickname = nicknameSchema.safeParse(input).data;
  useUnsavedWork(nickname !== storedNickname);

  function submitNickname(): void {
    if (nickname === undefined) return;
    nicknames.setNickname(peerId, nickname);
    onSaved();
  }

  return (
    <ScrollColumn>
      <FormField
        autoFocus
        label={t('contacts.nickname')}
        icon="pricetag-outline"
        limit={DISPLAY_NAME_LIMIT}
        value={input}
        helpText={t('contacts.nicknameHelp')}
        errorText={nickname === undefined ? t('profile.errors.nameTooLong') : undefined}
        onChangeText={setInput}
        onSubmitEditing={submitNickname}
      />
      <ActionButton label={t('common.save')} onPress={submitNickname} />
    </ScrollColumn>
  );
}

export function NicknameRow({ peerId }: { peerId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  const nickname = useStore(useAccountClient().messaging.nicknames, (state) => state[peerId]);
  const title = t('contacts.nickname');
  return (
    <SettingsRow
      icon="pricetag-outline"
      label={title}
      description={nickname}
      onPress={() =>
        openSheet({ title, renderContent: (closeSheet) => <NicknameForm peerId={peerId} onSaved={closeSheet} /> })
      }
    />
  );
}
