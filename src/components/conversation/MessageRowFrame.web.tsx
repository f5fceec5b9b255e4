// A message's row on desktop: a plain view, without the swipe gesture. `testID` identifies the open chat's rows only.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenClosed } from '../../context/ScreenCacheContext';
import type { MessageRowFrameProps } from './messageRowFrameProps';

export function MessageRowFrame({ testID, style, children }: MessageRowFrameProps): ReactNode {
  return (
    <View testID={useIsScreenClosed() ? undefined : testID} style={style}>
      {children}
    </View>
  );
}
