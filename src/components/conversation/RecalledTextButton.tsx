// Puts the text of a message that the user has just recalled back in the composer.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { toMarkup } from '../../domain/message/markupEditing';
import type { MessageReference } from '../../domain/message/message';
import { ActionButton } from '../common/ActionButton';
import { focusTopScreen } from '../common/screenFocus';

export function RecalledTextButton({ message }: { message: MessageReference }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const content = messaging.getRecalledText(message.id);
  if (!content) return null;
  return (
    <ActionButton
      isCompact
      variant="text"
      icon="create-outline"
      label={t('messages.editAndResend')}
      onPress={() => {
        messaging.appendToDraft(message.conversationId, toMarkup(content));
        focusTopScreen();
      }}
    />
  );
}
