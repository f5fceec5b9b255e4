// A message's row on desktop: a plain view, without the swipe gesture.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MessageRowFrameProps } from './messageRowFrameProps';

export function MessageRowFrame({ testID, style, children }: MessageRowFrameProps): ReactNode {
  return (
    <View testID={testID} style={style}>
      {children}
    </View>
  );
}
