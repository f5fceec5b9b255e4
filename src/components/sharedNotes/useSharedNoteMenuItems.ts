// What a member can do with a shared note, besides editing it.
import { compact } from 'es-toolkit/array/compact';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { SharedNoteView } from '../../domain/sharedNote/sharedNote';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import type { MenuItem } from '../../types/overlays';

export function useSharedNoteMenuItems(): (note: SharedNoteView) => MenuItem[] {
  const { t } = useAppTranslation();
  const { sharedNotes } = useAccountClient();
  const { openMessage, pushDetail } = useAppNavigation();
  const { requestConfirmation, showToast } = useOverlays();

  async function savePrivateCopy(noteId: string): Promise<void> {
    const favoriteId = await sharedNotes.savePrivateCopy(noteId);
    showToast({
      title: t('favorites.added'),
      icon: 'bookmark',
      onPress: () => pushDetail('NoteEditor', { favoriteId }),
    });
  }

  const confirmDeletion = (noteId: string): void =>
    requestConfirmation({
      title: t('sharedNotes.deleteTitle'),
      body: t('sharedNotes.deleteBody'),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      onConfirm: () => sharedNotes.setDeleted(noteId, true),
    });

  return ({ id, conversationId, canDelete, deletedAt, isDownloaded }) =>
    compact<MenuItem | false>([
      { label: t('favorites.openChat'), icon: 'chatbubble-outline', onSelect: () => openMessage(conversationId, id) },
      isDownloaded && { label: t('sharedNotes.saveCopy'), icon: 'copy-outline', onSelect: () => savePrivateCopy(id) },
      canDelete &&
        (deletedAt === null
          ? {
              label: t('common.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onSelect: () => confirmDeletion(id),
            }
          : {
              label: t('favorites.restore'),
              icon: 'arrow-undo-outline',
              onSelect: () => sharedNotes.setDeleted(id, false),
            }),
    ]);
}
