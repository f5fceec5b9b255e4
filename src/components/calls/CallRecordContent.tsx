// The content of a call message's bubble. Pressing it calls back.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { CALL_MESSAGE_ID_PREFIX } from '../../domain/call/call';
import { useChat } from '../../hooks/useChat';
import { formatCallDuration } from '../../utils/callDuration';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';
import { CallNoteButton } from './CallNoteButton';
import { useChatCaller } from './useChatCaller';

export function CallRecordContent({ message, tone, onLongPress }: BubbleContentProps<{ kind: 'call' }>): ReactNode {
  const { t } = useAppTranslation();
  const callChat = useChatCaller();
  const chat = useChat(message.conversationId);
  const { outcome, durationSec } = message.call;
  const isCompleted = outcome === 'ended';
  const outgoingIconTone = isCompleted ? 'accent' : 'destructive';
  return (
    <View style={styles.content}>
      <PressableSurface
        testID="call-record"
        onPress={() => chat && callChat(chat)}
        onLongPress={onLongPress}
        style={styles.record}
      >
        <ThemedIcon
          name="call"
          size={22}
          tone={tone === 'inverse' ? tone : outgoingIconTone}
          style={!isCompleted && styles.disconnectedIcon}
        />
        <View style={styles.text}>
          <ThemedText variant="label" tone={tone}>
            {t(isCompleted && chat?.kind === 'group' ? 'calls.groupTitle' : `chats.callOutcomes.${outcome}`)}
          </ThemedText>
          <ThemedText variant="detail" tone={tone}>
            {formatCallDuration(durationSec)} · {t('calls.callBack')}
          </ThemedText>
        </View>
      </PressableSurface>
      <CallNoteButton
        callId={message.id.slice(CALL_MESSAGE_ID_PREFIX.length)}
        tone={tone === 'inverse' ? tone : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  record: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: LAYOUT.touchTarget,
    // Replaces the hover fill, on which white text would fall below 4.5:1.
    backgroundColor: 'transparent',
  },
  disconnectedIcon: { transform: [{ rotate: '135deg' }] },
  text: { flexShrink: 1 },
});
