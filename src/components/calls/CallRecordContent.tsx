// The content of a call message's bubble. Pressing it calls back.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { useCallStarter } from '../../hooks/useCallStarter';
import { useChat } from '../../hooks/useChat';
import { formatCallDuration } from '../../utils/callDuration';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';

export function CallRecordContent({ message, tone, onLongPress }: BubbleContentProps<{ kind: 'call' }>): ReactNode {
  const { t } = useAppTranslation();
  const startCall = useCallStarter();
  const peer = useChat(message.conversationId)?.peer;
  const { outcome, durationSec } = message.call;
  const isCompleted = outcome === 'ended';
  const outgoingIconTone = isCompleted ? 'accent' : 'destructive';
  return (
    <PressableSurface
      testID="call-record"
      onPress={() => peer && startCall(peer.id)}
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
          {t(`chats.callOutcomes.${outcome}`)}
        </ThemedText>
        <ThemedText variant="detail" tone={tone}>
          {formatCallDuration(durationSec)} · {t('calls.callBack')}
        </ThemedText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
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
