// Props of the phone and desktop implementations of MessageRowFrame.
import type { ViewProps } from 'react-native';
import type { Message } from '../../domain/message/message';

export interface MessageRowFrameProps extends ViewProps {
  message: Message;
}
