// Gives dropped files to the `FileDropZone` under the pointer, and pasted files to the visible chat.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient, useNavigationStore, useOverlayStore } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import { findTopModal } from '../../hooks/useAppCommands';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWindowEvent } from '../../hooks/useWindowEvent';
import { getVisibleConversationId } from '../../stores/navigationStore';
import { ThemedText } from '../common/ThemedText';
import { useAttachmentSheet } from './AttachmentButton';

/** A chat's row is lower than this, and the hint would cover its name. */
const MIN_HINT_ZONE_HEIGHT = 200;

type ZoneFrame = Pick<DOMRect, 'left' | 'top' | 'width' | 'height'>;

function findDropZone({ target }: Event): HTMLElement | null {
  return target instanceof Element ? target.closest('[data-drop-zone]') : null;
}

export function FileDropTarget(): ReactNode {
  const { t } = useAppTranslation();
  const { overlay, selectedFill, text } = usePalette();
  const { chatList } = useAccountClient().messaging;
  const navigationStore = useNavigationStore();
  const overlayStore = useOverlayStore();
  const { openDetail } = useAppNavigation();
  const { openAttachmentSheet } = useAttachmentSheet();
  const [frame, setFrame] = useState<ZoneFrame>();

  function findRecipientId(event: Event): string | undefined {
    const visibleId = getVisibleConversationId(navigationStore.getState());
    if (findTopModal()) return overlayStore.getState().sheet?.acceptsFiles ? visibleId : undefined;
    const isPasteOutsideField = event.type === 'paste' && !document.activeElement?.matches(':read-write');
    const conversationId = isPasteOutsideField ? visibleId : findDropZone(event)?.dataset.dropZone;
    const chat = chatList.getState().chats.get(conversationId ?? '');
    return chat?.isMember && !isDeletedProfile(chat.peer) ? chat.id : undefined;
  }

  function receiveFiles(event: Event, dataTransfer: DataTransfer | null): void {
    setFrame(undefined);
    if (!dataTransfer?.files.length) return;
    const conversationId = findRecipientId(event);
    // The browser would replace the app with a dropped file.
    if (conversationId || event.type === 'drop') event.preventDefault();
    if (!conversationId) return;
    const files = [...dataTransfer.files].map((file) => ({ content: file, fileName: file.name, mime: file.type }));
    const isVisible = getVisibleConversationId(navigationStore.getState()) === conversationId;
    if (!isVisible) openDetail('Conversation', { conversationId });
    openAttachmentSheet(conversationId, { files });
  }

  function highlightZone(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    const hasRecipient = findRecipientId(event) !== undefined;
    event.dataTransfer.dropEffect = hasRecipient ? 'copy' : 'none';
    const zone = hasRecipient && findDropZone(event);
    if (!zone) return setFrame(undefined);
    const { left, top, width, height } = zone.getBoundingClientRect();
    if (!shallow(frame, { left, top, width, height })) setFrame({ left, top, width, height });
  }

  useWindowEvent('dragenter', highlightZone);
  useWindowEvent('dragover', highlightZone);
  useWindowEvent('dragleave', ({ relatedTarget }) => relatedTarget ?? setFrame(undefined));
  // A drag sends no pointer events, so one means that the drag has ended.
  useWindowEvent('pointermove', () => frame && setFrame(undefined));
  useWindowEvent('drop', (event) => receiveFiles(event, event.dataTransfer));
  useWindowEvent('paste', (event) => {
    // Office applications put a picture of copied text beside the text itself.
    const isRichText = ['text/plain', 'text/html'].every((type) => event.clipboardData?.types.includes(type));
    if (!isRichText) receiveFiles(event, event.clipboardData);
  });

  return (
    frame && (
      <View style={[styles.highlight, frame, { borderColor: text.accent, backgroundColor: selectedFill }]}>
        {frame.height >= MIN_HINT_ZONE_HEIGHT && (
          <ThemedText variant="header" style={[styles.hint, { backgroundColor: overlay }]}>
            {t('media.dropHint')}
          </ThemedText>
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'fixed' as ViewStyle['position'],
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS.row,
    pointerEvents: 'none',
  },
  hint: { padding: 40, borderRadius: CORNER_RADIUS.card },
});
