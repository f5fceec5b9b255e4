// An area where dropped files go to one chat. `FileDropTarget` receives them.
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function FileDropZone({ conversationId, ...props }: ViewProps & { conversationId: string }): ReactNode {
  return <View {...props} {...{ dataSet: { dropZone: conversationId } }} />;
}
