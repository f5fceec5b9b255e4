// Opens the sheet that sends messages or a favorite to chosen chats.
import { useCallback } from 'react';
import type { MessageContent } from '../../domain/message/message';
import { useOverlays } from '../../hooks/useOverlays';
import type { SheetRequest } from '../../types/overlays';
import { createLazyComponent } from '../common/createLazyComponent';
import type { ChatPickerProps } from './ChatPicker';

const ChatPicker = createLazyComponent(async () => (await import('./ChatPicker')).ChatPicker);

type ChatPickerOptions = Pick<SheetRequest, 'subjectMessages'> & Pick<ChatPickerProps, 'note' | 'onSent'>;

export function useChatPicker(): (title: string, contents: MessageContent[], options?: ChatPickerOptions) => void {
  const { openSheet } = useOverlays();
  return useCallback(
    (title, contents, { subjectMessages, ...props } = {}) =>
      openSheet({
        title,
        subjectMessages,
        renderContent: (closeSheet) => <ChatPicker contents={contents} {...props} onClose={closeSheet} />,
      }),
    [openSheet],
  );
}
