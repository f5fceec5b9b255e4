// Opens the sheet that sends a message or a favorite to chosen chats.
import { useCallback } from 'react';
import { type Message, type MessageContent } from '../../domain/message/message';
import { useOverlays } from '../../hooks/useOverlays';
import { createLazyComponent } from '../common/createLazyComponent';

const ChatPicker = createLazyComponent(async () => (await import('./ChatPicker')).ChatPicker);

export function useChatPicker(): (title: string, contents: MessageContent[], subjectMessage?: Message) => void {
  const { openSheet } = useOverlays();
  return useCallback(
    (title, contents, subjectMessage) =>
      openSheet({
        title,
        subjectMessage,
        renderContent: (closeSheet) => <ChatPicker contents={contents} onClose={closeSheet} />,
      }),
    [openSheet],
  );
}
