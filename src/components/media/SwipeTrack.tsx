// The viewer's row of pages, which follows a finger, on phones.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE } from '../../config/mediaTokens';
import type { SwipeTrackProps } from './mediaProps';

const TIMING = { duration: SWIPE.settleMs };

export function SwipeTrack({ pageOffset, isEnabled, bottomInset, onRelease, children }: SwipeTrackProps): ReactNode {
  const shownOffset = useSharedValue(pageOffset);
  const [dragX, dragY] = [useSharedValue(0), useSharedValue(0)];
  useEffect(() => shownOffset.set(withTiming(pageOffset, TIMING)), [shownOffset, pageOffset]);
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.get() - shownOffset.get() }, { translateY: dragY.get() }],
  }));
  const gesture = Gesture.Pan()
    .withTestId('viewer-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .minDistance(SWIPE.activationDistance)
    .hitSlop({ bottom: -bottomInset })
    .onUpdate(({ translationX, translationY }) => {
      const isHorizontal = Math.abs(translationX) > Math.abs(translationY);
      dragX.set(isHorizontal ? translationX : 0);
      dragY.set(isHorizontal ? 0 : translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onRelease, translationX, translationY);
      dragX.set(withTiming(0, TIMING));
      dragY.set(withTiming(0, TIMING));
    });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {/* It reaches to the current page, since a view outside its parent gets no touches. */}
        <Animated.View style={[StyleSheet.absoluteFill, { right: -pageOffset }, trackStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
