// Offers to send a text that is over the message limit as several messages or as a file.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from '../common/ActionButton';
import { ActionNotice } from '../common/ActionNotice';

/** About 25 messages. A longer text can be sent only as a file. */
const MAX_SPLIT_LENGTH = 100_000;

interface LongTextNoticeProps {
  conversationId: string;
  text: string;
  /** An edit must fit in its one message. */
  isEdit: boolean;
}

export function LongTextNotice({ conversationId, text, isEdit }: LongTextNoticeProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, media } = useAccountClient();
  const { runAction, isPending, errorText } = useAsyncAction();

  function sendAsMessages(): void {
    messaging.sendLongText(conversationId, text, { replyToMessageId: messaging.takeReplyTarget(conversationId) });
    messaging.saveDraft(conversationId, '');
  }

  async function sendAsFile(): Promise<void> {
    const library = await media.loadLibrary();
    await library.sendTextAsFile(conversationId, text, messaging.drafts.getRecord(conversationId)?.replyToMessageId);
    messaging.takeReplyTarget(conversationId);
    if (messaging.drafts.getRecord(conversationId)?.text === text) messaging.saveDraft(conversationId, '');
  }

  return (
    <ActionNotice isError icon="alert-circle-outline" text={errorText ?? t('chats.errors.tooLong')}>
      {!isEdit && text.length <= MAX_SPLIT_LENGTH && (
        <ActionButton
          isCompact
          disabled={isPending}
          label={t('messages.sendAsMessages')}
          onPress={sendAsMessages}
          style={styles.button}
        />
      )}
      {!isEdit && (
        <ActionButton
          isCompact
          variant="secondary"
          isPending={isPending}
          label={t('messages.sendAsFile')}
          onPress={() => runAction(sendAsFile)}
          style={styles.button}
        />
      )}
    </ActionNotice>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
