// A message's row on desktop: a plain view, without the swipe gesture.
import type { ReactNode } from 'react';
import { PlainView } from '../common/plainElements';
import type { MessageRowFrameProps } from './messageRowFrameProps';

export function MessageRowFrame({ testID, style, children }: MessageRowFrameProps): ReactNode {
  return (
    <PlainView testID={testID} style={style}>
      {children}
    </PlainView>
  );
}
