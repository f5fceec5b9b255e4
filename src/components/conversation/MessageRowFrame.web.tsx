// A message's row on desktop: a plain view, without the swipe gesture.
import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { MessageRowFrameProps } from './messageRowFrameProps';

export const MessageRowFrame: ComponentType<Omit<MessageRowFrameProps, 'message'>> = View;
