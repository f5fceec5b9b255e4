// The composer's Attach button and, on desktop, its paste and drop target.
import { memo, type ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import type { NamedFile } from '../../types/media';
import { createLazyComponent } from '../common/createLazyComponent';
import { IconButton } from '../common/IconButton';
import { FileDropTarget } from './FileDropTarget';

const AttachmentChooser = createLazyComponent(async () => (await import('./AttachmentChooser')).AttachmentChooser);

export const AttachmentButton = memo(function AttachmentButton({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();

  function openChooser(droppedFiles?: NamedFile[]): void {
    openSheet({
      title: t(droppedFiles ? 'media.previewTitle' : 'media.attach'),
      renderContent: (closeSheet) => (
        <AttachmentChooser conversationId={conversationId} droppedFiles={droppedFiles} onClose={closeSheet} />
      ),
    });
  }

  return (
    <>
      <IconButton icon="add" iconSize={28} label={t('media.attach')} onPress={() => openChooser()} />
      <FileDropTarget onFiles={openChooser} />
    </>
  );
});
