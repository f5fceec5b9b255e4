// Opens the sheet that sends messages or a favorite to chosen chats.
import { useCallback } from 'react';
import type { MessageContent } from '../../domain/message/message';
import { useOverlays } from '../../hooks/useOverlays';
import type { SheetRequest } from '../../types/overlays';
import { createLazyComponent } from '../common/createLazyComponent';

const ChatPicker = createLazyComponent(async () => (await import('./ChatPicker')).ChatPicker);

type ChatPickerOptions = Pick<SheetRequest, 'subjectMessages'> & { onSent?(): void };

export function useChatPicker(): (title: string, contents: MessageContent[], options?: ChatPickerOptions) => void {
  const { openSheet } = useOverlays();
  return useCallback(
    (title, contents, { subjectMessages, onSent } = {}) =>
      openSheet({
        title,
        subjectMessages,
        renderContent: (closeSheet) => <ChatPicker contents={contents} onSent={onSent} onClose={closeSheet} />,
      }),
    [openSheet],
  );
}
