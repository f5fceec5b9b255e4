// Why a message failed, and its Retry button.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { OutboxMessage } from '../../domain/message/message';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';

export function SendFailureNotice({ message }: { message: OutboxMessage }): ReactNode {
  const { t } = useAppTranslation();
  const { outbox } = useAccountClient().messaging;
  return (
    <View style={styles.notice}>
      <ErrorText text={t(`chats.failures.${message.failure ?? 'timeout'}`)} />
      <ActionButton
        isCompact
        variant="text"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => outbox.retryMessage(message.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});
