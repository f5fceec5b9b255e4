// The composer's Attach and Camera buttons, and the sheet that they open.
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAccountClient, useOverlayStore } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getScreenId } from '../../domain/navigation/appLocation';
import { useOverlays } from '../../hooks/useOverlays';
import { getChatTitle } from '../../i18n/profileText';
import type { FileBatch } from '../../services/media/mediaDraft';
import type { PickerSource } from '../../types/media';
import type { SheetRequest } from '../../types/overlays';
import { createLazyComponent } from '../common/createLazyComponent';
import { IconButton } from '../common/IconButton';
import { useIsNarrowWindow } from '../common/useTextScale';

const AttachmentChooser = createLazyComponent(async () => (await import('./AttachmentView')).AttachmentChooser);

const HAS_CAMERA = Platform.OS !== 'web' || window.matchMedia('(pointer: coarse)').matches;

interface AttachmentSheet {
  /** With `batch`, opens the review step or adds to it. */
  openAttachmentSheet(conversationId: string, batch?: FileBatch): void;
  pickAndReview(conversationId: string, source: PickerSource): Promise<void>;
}

/** The sheet belongs to the chat's screen, so it opens only while that is visible. */
export function useAttachmentSheet(): AttachmentSheet {
  const { t } = useAppTranslation();
  const { messaging, media } = useAccountClient();
  const { openModal } = useOverlayStore();
  const { runWithErrorToast } = useOverlays();

  function openAttachmentSheet(conversationId: string, batch?: FileBatch): void {
    const name = getChatTitle(messaging.chatList.getState().chats.get(conversationId)!, t);
    const sheet: SheetRequest = {
      title: batch ? t('navigation.sendToTitle', { name }) : t('media.attach'),
      acceptsFiles: true,
      renderContent: (closeSheet) => (
        <AttachmentChooser
          key={conversationId}
          conversationId={conversationId}
          batch={batch}
          hasCamera={HAS_CAMERA}
          onPick={(source) => pickAndReview(conversationId, source)}
          onClose={closeSheet}
        />
      ),
    };
    openModal('sheet', sheet, getScreenId({ name: 'Conversation', params: { conversationId } }));
  }

  function pickAndReview(conversationId: string, source: PickerSource): Promise<void> {
    return runWithErrorToast(async () => {
      const files = await (await media.loadLibrary()).device.pickFiles(source, true);
      if (files.length > 0) openAttachmentSheet(conversationId, { files, keepsOriginals: source === 'file' });
    });
  }

  return { openAttachmentSheet, pickAndReview };
}

export const AttachmentButton = memo(function AttachmentButton({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const { t } = useAppTranslation();
  const { openAttachmentSheet } = useAttachmentSheet();
  return (
    <IconButton
      icon="add"
      iconSize={28}
      label={t('media.attach')}
      onPress={() => openAttachmentSheet(conversationId)}
    />
  );
});

/** In a narrower window, enlarged text needs the button's width. The attachment sheet also has the camera. */
const CAMERA_MIN_WINDOW_WIDTH = 190;

export function CameraButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { pickAndReview } = useAttachmentSheet();
  const isNarrowWindow = useIsNarrowWindow(CAMERA_MIN_WINDOW_WIDTH);
  return (
    HAS_CAMERA &&
    !isNarrowWindow && (
      <IconButton
        icon="camera-outline"
        iconSize={24}
        label={t('media.takePhoto')}
        onPress={() => pickAndReview(conversationId, 'camera')}
      />
    )
  );
}
