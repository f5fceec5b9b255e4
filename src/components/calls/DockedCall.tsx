// The card above the screens: the minimized call, or the call that is on another of the user's devices.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BOX_SHADOW, CALL_COLORS, CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { BarFontScale } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { CallSubject } from '../../domain/call/localCall';
import { useCallEntry } from '../../hooks/useCallStarter';
import { useCallTimer } from '../../hooks/useCallTimer';
import type { RemoteCall } from '../../stores/callStore';
import { ActionButton } from '../common/ActionButton';
import { PressableSurface } from '../common/PressableSurface';
import { ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedText } from '../common/ThemedText';
import { HangUpButton, MuteButton, NotesButton } from './CallActionButtons';
import type { CallViewProps } from './callViewProps';
import { useAudioWarning } from './useAudioWarning';

const COMPACT_BUTTON = { isLabelHidden: true, size: LAYOUT.touchTarget };

function CardFrame({ subject, children }: PropsWithChildren<{ subject: CallSubject }>): ReactNode {
  const { t } = useAppTranslation();
  return (
    <View style={styles.strip}>
      <View role="region" aria-label={t('calls.callWith', { name: subject.displayName })} style={styles.card}>
        <BarFontScale>{children}</BarFontScale>
      </View>
    </View>
  );
}

function CardSummary({
  subject,
  details,
}: {
  subject: CallSubject;
  details: (string | null | undefined)[];
}): ReactNode {
  return (
    <View style={styles.summary}>
      <ProfileAvatar profile={subject} size={LAYOUT.touchTarget} />
      <View style={styles.text}>
        <ThemedText variant="label" tone="inverse" numberOfLines={1}>
          {subject.displayName}
        </ThemedText>
        <ThemedText variant="detail" tone="inverse" numberOfLines={1} style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </ThemedText>
      </View>
    </View>
  );
}

function MinimizedCallCard(props: CallViewProps): ReactNode {
  const { t } = useAppTranslation();
  const { subject, phase, connectedAt } = props.call;
  const timerText = useCallTimer(connectedAt);
  const warning = useAudioWarning(props);
  return (
    <CardFrame subject={subject}>
      <PressableSurface
        aria-label={t('calls.restore')}
        onPress={() => props.controls.setMinimized(false)}
        style={styles.restore}
      >
        <CardSummary
          subject={subject}
          details={phase === 'connected' ? [warning, timerText] : [t(`calls.phases.${phase}`)]}
        />
      </PressableSurface>
      <NotesButton {...props} {...COMPACT_BUTTON} />
      <MuteButton {...props} {...COMPACT_BUTTON} />
      <HangUpButton {...props} {...COMPACT_BUTTON} />
    </CardFrame>
  );
}

function RemoteCallCard({ id, subject, connectedAt }: RemoteCall): ReactNode {
  const { t } = useAppTranslation();
  const enterCall = useCallEntry();
  return (
    <CardFrame subject={subject}>
      <CardSummary subject={subject} details={[useCallTimer(connectedAt), t('calls.onOtherDevice')]} />
      <ActionButton
        isCompact
        suppressesDoubleTap
        label={t('calls.moveHere')}
        onPress={() => enterCall((calls) => calls.joinCall(id))}
        style={styles.move}
      />
    </CardFrame>
  );
}

export function DockedCall(): ReactNode {
  const { calls } = useAccountClient();
  const state = useStore(calls.store);
  const remoteCall = useStore(calls.remoteCall);
  if (remoteCall) return <RemoteCallCard {...remoteCall} />;
  return state.call && <MinimizedCallCard {...state} />;
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', paddingHorizontal: 8, paddingVertical: 6 },
  card: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderRadius: CORNER_RADIUS.row,
    borderWidth: 2,
    borderColor: CALL_COLORS.outline,
    backgroundColor: CALL_COLORS.card,
    boxShadow: BOX_SHADOW.low,
    userSelect: 'none',
  },
  restore: { flex: 1, flexDirection: 'row', borderRadius: CORNER_RADIUS.small, backgroundColor: 'transparent' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  details: { fontVariant: ['tabular-nums'] },
  move: { maxWidth: '45%' },
});
