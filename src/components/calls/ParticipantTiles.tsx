// A tile for each person in a group call, which shows whether they are speaking or muted.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CALL_COLORS, CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { ParticipantView } from '../../domain/call/localCall';
import { useMemberProfiles } from '../../hooks/useChat';
import { getMemberName } from '../../i18n/messageText';
import type { AudioActivity } from '../../types/calls';
import { ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { useIsShortWindow } from '../common/useIsShortWindow';
import { useIsNarrowWindow } from '../common/useTextScale';
import type { CallViewProps } from './callViewProps';

const STATUS_ICONS = { muted: 'mic-off', weakConnection: 'cellular-outline', speaking: 'volume-high' } as const;
/** Above this, smaller avatars let eight tiles fit a phone. */
const MAX_LARGE_TILE_COUNT = 4;

function getAudioStatus(
  { userId, phase, isMuted }: ParticipantView,
  activity: AudioActivity,
  isLocalUser: boolean,
): keyof typeof STATUS_ICONS | undefined {
  if (phase !== 'connected') return undefined;
  if (isMuted) return 'muted';
  if (activity.weakUserIds.includes(userId)) return 'weakConnection';
  return (isLocalUser ? activity.isLocalUserSpeaking : activity.speakingUserIds.includes(userId))
    ? 'speaking'
    : undefined;
}

function ParticipantTile({ call, controls, participant }: CallViewProps & { participant: ParticipantView }): ReactNode {
  const { t } = useAppTranslation();
  const { userId, phase } = participant;
  const isLocalUser = useAccountClient().userId === userId;
  const profiles = useMemberProfiles(call.conversationId);
  const status = useStore(controls.activity, (activity) => getAudioStatus(participant, activity, isLocalUser));
  const [isShortWindow, isNarrowWindow] = [useIsShortWindow(), useIsNarrowWindow()];
  const displayName = getMemberName(profiles, userId, t);
  return (
    <View role="listitem" testID="call-tile" style={[styles.tile, status === 'speaking' && styles.speakingTile]}>
      <ProfileAvatar
        profile={profiles[userId] ?? { id: userId, displayName, avatarKey: null }}
        size={isShortWindow || isNarrowWindow || call.participants.length > MAX_LARGE_TILE_COUNT ? 48 : 80}
      />
      <ThemedText variant="label" tone="inverse" numberOfLines={1} style={styles.name}>
        {isLocalUser ? t('calls.you') : displayName}
      </ThemedText>
      <View style={styles.status}>
        {status && <ThemedIcon name={STATUS_ICONS[status]} size={14} tone="inverse" />}
        <ThemedText variant="detail" tone="inverse" style={styles.statusText}>
          {status ? t(`calls.${status}`) : phase !== 'connected' && t(`calls.phases.${phase}`)}
        </ThemedText>
      </View>
    </View>
  );
}

export function ParticipantTiles(props: CallViewProps): ReactNode {
  return (
    <View role="list" style={styles.grid}>
      {props.call.participants.map((participant) => (
        <ParticipantTile key={participant.userId} {...props} participant={participant} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: '100%',
    maxWidth: 640,
    marginTop: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
  tile: {
    width: 136,
    alignItems: 'center',
    padding: 8,
    borderRadius: CORNER_RADIUS.row,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: CALL_COLORS.bar,
  },
  speakingTile: { borderColor: CALL_COLORS.speaking },
  name: { maxWidth: '100%', marginTop: 2 },
  status: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1, textAlign: 'center' },
});
