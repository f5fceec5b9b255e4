// Opens what a note links to: a web address, an invitation, a message or an attachment.
import { Linking } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppServices } from '../../context/AppContext';
import { parseNoteUrl } from '../../domain/favorite/noteReferences';
import { parseInvitationToken } from '../../domain/invitation/invitationUrls';
import { toMediaItem } from '../../domain/media/mediaItems';
import type { Attachment } from '../../domain/message/message';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import { isOpenableUrl } from '../../utils/links';

export function useNoteLinks(attachments: Attachment[]): (url: string) => void {
  const { media } = useAccountClient();
  const { adapters, pendingInvitation } = useAppServices();
  const { openMessage, pushDetail } = useAppNavigation();
  const { runWithErrorToast } = useOverlays();

  async function openAttachment(attachment: Attachment): Promise<void> {
    const library = await media.loadLibrary();
    const item = toMediaItem(attachment);
    const { share, save } = library.device.exporters;
    if (library.getAttachmentState(item)?.status !== 'stored') await library.downloadAttachment(item);
    else if (library.getPreviewUri(item) && item.kind === 'image') pushDetail('ImageViewer', { itemId: item.id });
    else await library.exportAttachment(item, share ?? save);
  }

  return (url) =>
    runWithErrorToast(() => {
      const token = parseInvitationToken(url, adapters.operator.appUrl);
      if (token) return pendingInvitation.setState({ token });
      const target = parseNoteUrl(url);
      if (target?.type === 'message') return openMessage(target.conversationId, target.id);
      const attachment = attachments.find(({ id }) => id === target?.id);
      return attachment ? openAttachment(attachment) : isOpenableUrl(url) && Linking.openURL(url);
    });
}
