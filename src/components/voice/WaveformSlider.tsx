// A voice message's waveform. A tap, a drag, the arrow keys and a screen reader's adjust actions seek.
import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LAYOUT, type TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Attachment } from '../../domain/message/message';
import { decodeWaveform } from '../../utils/waveform';

const LONG_PRESS_DELAY_MS = 400;
const DRAG_THRESHOLD = 6;
const SEEK_STEP_MS = 5_000;
/** By key or accessibility action. */
const SEEK_STEP_COUNTS: Record<string, number> = {
  ArrowRight: 1,
  ArrowLeft: -1,
  Home: -Infinity,
  End: Infinity,
  increment: 1,
  decrement: -1,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WaveformSliderProps {
  attachment: Attachment;
  positionMs: number;
  valueText: string;
  tone: TextTone;
  onSeek(positionMs: number): void;
  onLongPress?(event: GestureResponderEvent): void;
}

export function WaveformSlider(props: WaveformSliderProps): ReactNode {
  const { attachment, positionMs, valueText, tone, onSeek, onLongPress } = props;
  const { t } = useAppTranslation();
  const { waveform, durationMs = 0 } = attachment;
  const backgroundColor = usePalette().text[tone];
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number>();
  const pressRef = useRef<{ startX: number; timer?: ReturnType<typeof setTimeout>; isLongPress?: boolean }>({
    startX: 0,
  });
  const levels = decodeWaveform(waveform);
  const clampPosition = (valueMs: number): number => Math.max(0, Math.min(durationMs, valueMs));
  const getPointerPosition = ({ nativeEvent }: GestureResponderEvent): number =>
    clampPosition((nativeEvent.locationX / width) * durationMs);
  const fraction = clampPosition(dragPositionMs ?? positionMs) / (durationMs || 1);

  function startPress(event: GestureResponderEvent): void {
    event.persist();
    pressRef.current = { startX: event.nativeEvent.pageX };
    if (!onLongPress) return;
    pressRef.current.timer = setTimeout(() => {
      pressRef.current.isLongPress = true;
      onLongPress(event);
    }, LONG_PRESS_DELAY_MS);
  }

  function movePress(event: GestureResponderEvent): void {
    const { startX, timer, isLongPress } = pressRef.current;
    if (isLongPress || Math.abs(event.nativeEvent.pageX - startX) < DRAG_THRESHOLD) return;
    clearTimeout(timer);
    setDragPositionMs(getPointerPosition(event));
  }

  function endPress(): void {
    clearTimeout(pressRef.current.timer);
    setDragPositionMs(undefined);
  }

  function seekBySteps(actionName: string): boolean {
    const stepCount = SEEK_STEP_COUNTS[actionName];
    if (stepCount) onSeek(clampPosition(positionMs + stepCount * SEEK_STEP_MS));
    return Boolean(stepCount);
  }
  const keyboardProps = { onKeyDown: (event: KeyboardEvent) => seekBySteps(event.key) && event.preventDefault() };

  return (
    <View
      {...keyboardProps}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('messages.voice.position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => seekBySteps(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startPress}
      onResponderMove={movePress}
      onResponderTerminate={endPress}
      onResponderRelease={(event) => {
        endPress();
        if (!pressRef.current.isLongPress) onSeek(getPointerPosition(event));
      }}
      style={styles.slider}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: 4 + 24 * level, opacity: index < fraction * levels.length ? 1 : 0.55 },
          ]}
        />
      ))}
      <View style={[styles.thumb, { backgroundColor, left: `${100 * fraction}%` }]} />
    </View>
  );
}

// `locationX` is relative to the touched view, so the children take no pointer events.
const styles = StyleSheet.create({
  slider: {
    flex: 1,
    height: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    cursor: 'pointer',
    userSelect: 'none',
  },
  bar: { flex: 1, borderRadius: 2, pointerEvents: 'none' },
  thumb: { position: 'absolute', width: 12, height: 12, marginLeft: -6, borderRadius: 6, pointerEvents: 'none' },
});
