// A message's row on phones. A swipe to the left starts a reply; one to the right is the system's back gesture.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { canReferenceMessage } from '../../domain/message/messageRules';
import { ThemedIcon } from '../common/ThemedIcon';
import type { MessageRowFrameProps } from './messageRowFrameProps';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;

export function MessageRowFrame({ message, style, children, ...props }: MessageRowFrameProps): ReactNode {
  const { id, conversationId } = message;
  const { messaging } = useAccountClient();
  const isMember = useStore(messaging.chatList, ({ chats }) => chats.get(conversationId)?.isMember ?? false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const startReply = (): void => messaging.setReplyTarget(conversationId, id);
  const gesture = Gesture.Pan()
    .withTestId(`reply-swipe-${id}`)
    // On a voice message, a horizontal drag seeks.
    .enabled(isMember && canReferenceMessage(message) && message.kind !== 'voice')
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.max(-MAX_DISTANCE, Math.min(0, translationX))))
    .onEnd(({ translationX }, isCompleted) => {
      offset.set(withTiming(0));
      if (isCompleted && translationX <= -REPLY_DISTANCE) scheduleOnRN(startReply);
    });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View {...props} style={[style, offsetStyle]}>
        {children}
        <ThemedIcon name="arrow-undo" tone="accent" style={styles.icon} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute', top: '50%', right: -34, marginTop: -6 } });
