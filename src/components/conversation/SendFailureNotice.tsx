// Why a message or a part of an album failed, and its Retry button.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { UnsentMessage } from '../../domain/message/message';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';

export function SendFailureNotice({ messages }: { messages: (UnsentMessage & { state: 'failed' })[] }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  return (
    <View style={styles.notice}>
      <ErrorText text={t(`chats.failures.${messages[0]!.failure}`)} />
      <ActionButton
        isCompact
        variant="text"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => messages.forEach(({ id }) => messaging.retryMessage(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});
