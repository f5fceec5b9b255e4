// One finished call, with its direction and outcome for this user.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getCallSummary, type CallRecord } from '../../domain/call/call';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getChatTitle } from '../../i18n/profileText';
import { formatCallDuration } from '../../utils/callDuration';
import { GlassCard } from '../common/GlassCard';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { CallNoteButton } from './CallNoteButton';
import { useChatCaller } from './useChatCaller';

export function RecentCallRow({ call, chat }: { call: CallRecord; chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { userId } = useAccountClient();
  const { formatDate } = useDateFormat();
  const { pushDetail } = useAppNavigation();
  const callChat = useChatCaller();
  const name = getChatTitle(chat, t);
  const status = call.participants[userId]?.status;
  const isOutgoing = call.callerId === userId;
  const tone = status === 'missed' ? 'destructive' : 'secondary';

  function describeCall(): string {
    if (status === 'missed' || status === 'declined') return t(`chats.callOutcomes.${status}`);
    const { outcome, durationSec } = getCallSummary(call)!;
    const direction = t(isOutgoing ? 'calls.recent.outgoing' : 'calls.recent.incoming');
    if (outcome === 'missed') return direction;
    return `${direction} · ${outcome === 'ended' ? formatCallDuration(durationSec) : t(`chats.callOutcomes.${outcome}`)}`;
  }

  return (
    <GlassCard testID="recent-call" style={styles.card}>
      <PressableSurface onPress={() => pushDetail('Conversation', { conversationId: chat.id })} style={styles.summary}>
        <ProfileAvatar profile={getChatAvatarSubject(chat)} size={44} />
        <View style={styles.text}>
          <ThemedText variant="strong" tone={status === 'missed' ? tone : 'primary'} numberOfLines={2}>
            {name}
          </ThemedText>
          <View style={styles.outcome}>
            <ThemedIcon name={isOutgoing ? 'arrow-up' : 'arrow-down'} size={14} tone={tone} style={styles.arrow} />
            <ThemedText variant="detail" tone={tone} style={styles.text}>
              {describeCall()}
            </ThemedText>
          </View>
          <ThemedText variant="detail" tone="secondary">
            {formatDate(call.startedAt, 'dateTime')}
          </ThemedText>
        </View>
      </PressableSurface>
      <CallNoteButton callId={call.id} />
      <IconButton variant="primary" icon="call" label={t('calls.callBack')} onPress={() => callChat(chat)} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 0, paddingRight: 14 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS.row,
  },
  text: { flex: 1 },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  arrow: { transform: [{ rotate: '45deg' }] },
});
