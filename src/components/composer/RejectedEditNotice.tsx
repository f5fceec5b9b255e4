// Reports an edit that the server refused, and offers its text for a new message.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { toMarkup } from '../../domain/message/markupEditing';
import type { MessageEdit } from '../../domain/message/messageEdits';
import { toPreviewText } from '../../domain/message/messageRules';
import { useCopyText } from '../../hooks/useCopyText';
import { IconButton } from '../common/IconButton';
import { InlineBanner } from '../common/InlineBanner';

export function RejectedEditNotice({ edit }: { edit: MessageEdit }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const copyText = useCopyText();
  const text = t('messages.editRejected', { text: toPreviewText(edit.body).replace(/\s+/g, ' ') });
  return (
    <InlineBanner isError icon="alert-circle-outline" text={text}>
      <IconButton
        icon="copy-outline"
        label={t('chats.copy')}
        onPress={() => copyText(toMarkup(edit))}
        style={styles.button}
      />
      <IconButton
        icon="close"
        tone="secondary"
        label={t('common.close')}
        onPress={() => messaging.dismissRejectedEdit(edit.id)}
        style={styles.button}
      />
    </InlineBanner>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -10 } });
