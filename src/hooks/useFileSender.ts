// Sends files to a chat. The first one carries the draft's reply, which returns to the draft if that file is refused.
import { useAccountClient } from '../context/AccountContext';
import type { OutgoingFile, RefusedFile } from '../services/media/attachmentSender';
import type { MediaLibrary } from '../services/media/mediaLibrary';

export function useFileSender(
  conversationId: string,
): (library: MediaLibrary, files: OutgoingFile[]) => Promise<RefusedFile[]> {
  const { messaging } = useAccountClient();
  return async (library, files) => {
    const replyTargetId = messaging.takeReplyTarget(conversationId);
    const refusals = await library.sendFiles(
      conversationId,
      files.map((file, index) => ({ ...file, replyToMessageId: index === 0 ? replyTargetId : undefined })),
    );
    if (refusals.some(({ file }) => file.replyToMessageId)) messaging.setReplyTarget(conversationId, replyTargetId);
    return refusals;
  };
}
