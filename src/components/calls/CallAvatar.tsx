// The other person's avatar in a ring, which pulses while the call rings.
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';
import { BOX_SHADOW, CALL_COLORS, CORNER_RADIUS } from '../../config/designTokens';
import { ProfileAvatar, type AvatarSubject } from '../common/ProfileAvatar';
import { useIsShortWindow } from '../common/useIsShortWindow';

const PULSE_TIMING = { duration: 1_000, useNativeDriver: Platform.OS !== 'web' };

export function CallAvatar({ profile, isPulsing }: { profile: AvatarSubject; isPulsing: boolean }): ReactNode {
  const isShortWindow = useIsShortWindow();
  const [scale] = useState(() => new Animated.Value(1));
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced), []);
  useEffect(() => {
    if (!isPulsing || isMotionReduced) return;
    const steps = [1.1, 1].map((toValue) => Animated.timing(scale, { ...PULSE_TIMING, toValue }));
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.reset();
  }, [isPulsing, isMotionReduced, scale]);

  return (
    <Animated.View style={[styles.ring, isShortWindow && styles.compactRing, { transform: [{ scale }] }]}>
      <ProfileAvatar profile={profile} size={isShortWindow ? 56 : 120} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 7,
    marginBottom: 18,
    borderRadius: CORNER_RADIUS.pill,
    borderWidth: 3,
    borderColor: CALL_COLORS.outline,
    boxShadow: BOX_SHADOW.medium,
  },
  compactRing: { marginBottom: 0 },
});
