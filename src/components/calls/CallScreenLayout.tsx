// The frame of the full-screen call views: the other person or the group, status lines and a row of controls.
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CALL_COLORS, LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { LocalCall } from '../../domain/call/localCall';
import { useCallTimer } from '../../hooks/useCallTimer';
import { GradientView } from '../common/GradientView';
import { ModalLayer } from '../common/ModalLayer';
import { ThemedText } from '../common/ThemedText';
import { useIsShortWindow } from '../common/useIsShortWindow';
import { useIsNarrowWindow } from '../common/useTextScale';
import { CallAvatar } from './CallAvatar';

interface CallScreenLayoutProps {
  call: LocalCall;
  /** Why the call ended, or why a control failed. */
  notice: string | undefined;
  header?: ReactNode;
  /** Shown instead of the avatar. */
  tiles?: ReactNode;
  /** Covers the screen. */
  dialog?: ReactNode;
  onClose(): void;
  /** The controls. */
  children: ReactNode;
}

export function CallScreenLayout({
  call,
  notice,
  header,
  tiles,
  dialog,
  onClose,
  children,
}: CallScreenLayoutProps): ReactNode {
  const { t } = useAppTranslation();
  const { background } = usePalette();
  const { top, bottom, left } = useSafeAreaInsets();
  const timerText = useCallTimer(call.connectedAt, call.end?.endedAt);
  const isShortWindow = useIsShortWindow();
  // The content has no control, so the keyboard can scroll it only if it is a Tab stop itself.
  const canOverflow = useIsNarrowWindow() || Boolean(tiles);
  const { phase, subject, kind } = call;
  const isIncoming = phase === 'incoming';
  return (
    <ModalLayer isUnsolicited label={t('calls.callWith', { name: subject.displayName })} onClose={onClose}>
      <StatusBar style="light" />
      <GradientView colors={isIncoming ? CALL_COLORS.incomingBackground : background} style={styles.fill}>
        <View style={[styles.fill, !isIncoming && styles.scrim]}>
          <View style={[styles.header, !isIncoming && styles.bar, { paddingTop: top + 8, paddingLeft: left + 8 }]}>
            {header}
          </View>
          <ScrollView
            tabIndex={canOverflow ? 0 : undefined}
            contentContainerStyle={[
              styles.content,
              isShortWindow && (tiles ? styles.compactGroupContent : styles.compactContent),
            ]}
          >
            {!tiles && <CallAvatar profile={subject} isPulsing={isIncoming || phase === 'ringing'} />}
            <View style={styles.status}>
              <ThemedText
                role="heading"
                variant="display"
                maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
                tone="inverse"
                style={styles.text}
              >
                {subject.displayName}
              </ThemedText>
              <ThemedText testID="call-phase" aria-live="polite" tone="inverse" style={styles.text}>
                {t(isIncoming && kind === 'group' ? 'calls.incomingGroup' : `calls.phases.${phase}`)}
              </ThemedText>
              <View style={[styles.details, (isShortWindow || Boolean(tiles)) && styles.compactDetails]}>
                {timerText && (
                  <ThemedText role="timer" variant="header" tone="inverse" style={styles.timer}>
                    {timerText}
                  </ThemedText>
                )}
                {notice && (
                  <ThemedText role="alert" tone="inverse" style={styles.text}>
                    {notice}
                  </ThemedText>
                )}
              </View>
            </View>
            {tiles}
          </ScrollView>
          <View
            style={[
              styles.controls,
              !isIncoming && styles.bar,
              { paddingBottom: bottom + (isIncoming && !isShortWindow ? 44 : 20) },
            ]}
          >
            {children}
          </View>
        </View>
      </GradientView>
      {dialog}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: CALL_COLORS.scrim },
  bar: { backgroundColor: CALL_COLORS.bar },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 8 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: LAYOUT.formGutter },
  compactContent: { flexDirection: 'row', gap: 20, paddingVertical: 6 },
  compactGroupContent: { paddingVertical: 0 },
  status: { maxWidth: '100%', flexShrink: 1, alignItems: 'center', gap: 4 },
  text: { maxWidth: '100%', textAlign: 'center' },
  details: { minHeight: 80, maxWidth: 340, alignItems: 'center', gap: 4 },
  compactDetails: { minHeight: 26 },
  timer: { fontVariant: ['tabular-nums'] },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 2,
    rowGap: 8,
    paddingHorizontal: 6,
    paddingTop: LAYOUT.formGutter,
  },
});
