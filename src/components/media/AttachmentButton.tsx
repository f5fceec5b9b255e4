// The composer's Attach button and the sheet that it opens.
import { memo, type ReactNode } from 'react';
import { useAccountClient, useOverlayStore } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getScreenId } from '../../domain/navigation/appLocation';
import { getChatTitle } from '../../i18n/profileText';
import type { NamedFile } from '../../types/media';
import type { SheetRequest } from '../../types/overlays';
import { createLazyComponent } from '../common/createLazyComponent';
import { IconButton } from '../common/IconButton';

const AttachmentChooser = createLazyComponent(async () => (await import('./AttachmentChooser')).AttachmentChooser);

/** The sheet belongs to the chat's screen, so it opens only while that is visible. */
export function useAttachmentSheet(): (conversationId: string, droppedFiles?: NamedFile[]) => void {
  const { t } = useAppTranslation();
  const { chatList } = useAccountClient().messaging;
  const { openModal } = useOverlayStore();
  return (conversationId, droppedFiles) => {
    const name = getChatTitle(chatList.getState().chats.get(conversationId)!, t);
    const sheet: SheetRequest = {
      title: droppedFiles ? t('navigation.sendToTitle', { name }) : t('media.attach'),
      acceptsFiles: true,
      renderContent: (closeSheet) => (
        <AttachmentChooser conversationId={conversationId} droppedFiles={droppedFiles} onClose={closeSheet} />
      ),
    };
    openModal('sheet', sheet, getScreenId({ name: 'Conversation', params: { conversationId } }));
  };
}

export const AttachmentButton = memo(function AttachmentButton({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const { t } = useAppTranslation();
  const openAttachmentSheet = useAttachmentSheet();
  return (
    <IconButton
      icon="add"
      iconSize={28}
      label={t('media.attach')}
      onPress={() => openAttachmentSheet(conversationId)}
    />
  );
});
