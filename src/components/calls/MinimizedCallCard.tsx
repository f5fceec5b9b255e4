// The minimized call: a card above the screens that can be dragged aside.
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOX_SHADOW, CALL_COLORS, CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useCallTimer } from '../../hooks/useCallTimer';
import { PressableSurface } from '../common/PressableSurface';
import { ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { CallControlButton } from './CallControlButton';
import type { CallViewProps } from './callViewProps';

const CARD_WIDTH = 120;
/** Clears the screen header. */
const INITIAL_TOP = 76;
const MIN_DRAG_DISTANCE = 8;

const clampOffset = (offset: number, min: number, max: number): number =>
  Math.max(min + LAYOUT.listGutter, Math.min(offset, max - LAYOUT.listGutter));

export function MinimizedCallCard({ call, controls }: CallViewProps): ReactNode {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const timerText = useCallTimer(call);
  const [height, setHeight] = useState(0);
  const [offset, setOffset] = useState({ right: 0, top: insets.top + INITIAL_TOP });
  const gestureRef = useRef({ ...offset, pageX: 0, pageY: 0, isDrag: false });
  const position = {
    right: clampOffset(offset.right, insets.right, windowSize.width - insets.left - CARD_WIDTH),
    top: clampOffset(offset.top, insets.top, windowSize.height - insets.bottom - height),
  };

  function recordGestureStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    gestureRef.current = { ...position, pageX, pageY, isDrag: false };
    return false;
  }

  function moveCard({ nativeEvent }: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    const [deltaX, deltaY] = [nativeEvent.pageX - gesture.pageX, nativeEvent.pageY - gesture.pageY];
    gesture.isDrag ||= Math.hypot(deltaX, deltaY) >= MIN_DRAG_DISTANCE;
    if (gesture.isDrag) setOffset({ right: gesture.right - deltaX, top: gesture.top + deltaY });
  }

  /** A browser ends a drag with a click on the control under the pointer, in the task of the release. */
  function finishDrag(): void {
    setTimeout(() => (gestureRef.current.isDrag = false));
  }

  const controlDragProps = { onPressMove: moveCard, onPressOut: finishDrag };
  return (
    <View
      role="region"
      aria-label={t('calls.callWith', { name: call.peer.displayName })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponderCapture={recordGestureStart}
      onStartShouldSetResponder={() => true}
      onResponderMove={moveCard}
      onResponderRelease={finishDrag}
      style={[styles.card, position]}
    >
      <View style={styles.handle} />
      <PressableSurface
        {...controlDragProps}
        aria-label={t('calls.restore')}
        onPress={() => gestureRef.current.isDrag || controls.setMinimized(false)}
        style={styles.summary}
      >
        <ProfileAvatar profile={call.peer} size={50} />
        <View style={styles.status}>
          {call.isMuted && <ThemedIcon name="mic-off" size={14} tone="inverse" />}
          <ThemedText variant="detail" tone="inverse" numberOfLines={1} style={styles.statusText}>
            {call.phase === 'connected' ? timerText : t(`calls.phases.${call.phase}`)}
          </ThemedText>
        </View>
      </PressableSurface>
      <CallControlButton
        {...controlDragProps}
        isLabelHidden
        variant="hangUp"
        size={LAYOUT.touchTarget}
        label={t('calls.hangUp')}
        disabled={call.phase === 'ended'}
        onPress={() => gestureRef.current.isDrag || controls.leaveCall()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    alignItems: 'center',
    gap: 4,
    padding: 6,
    paddingBottom: 10,
    borderRadius: CORNER_RADIUS.row,
    borderWidth: 2,
    borderColor: CALL_COLORS.outline,
    backgroundColor: CALL_COLORS.card,
    boxShadow: BOX_SHADOW.high,
    userSelect: 'none',
  },
  handle: { width: 30, height: 3, borderRadius: 2, backgroundColor: CALL_COLORS.outline },
  summary: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
    borderRadius: CORNER_RADIUS.small,
  },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
