// The composer's edit mode.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useConversationStore } from '../../context/ConversationContext';
import type { Message } from '../../domain/message/message';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { startEditing } from '../../stores/conversationStore';

interface MessageEditMode {
  editedMessage: Message | undefined;
  editLastMessage(): void;
  submitEdit(): void;
  cancelEdit(): void;
}

export function useMessageEdit(conversationId: string): MessageEditMode {
  const { messaging, runInBackground } = useAccountClient();
  const store = useConversationStore();
  const edit = useStore(store, (state) => state.edit);
  const editedId = edit?.message.id;
  const hasChanged = edit !== null && edit.text !== edit.originalText;
  const cancelEdit = (): void => store.setState({ edit: null });
  useUnsavedWork(hasChanged);
  // Another device can recall the message.
  useEffect(() => {
    if (!editedId) return;
    return messaging.repository.subscribeToMessages((_, messages) => {
      if (messages.some(({ id, kind }) => id === editedId && kind === 'recalled')) store.setState({ edit: null });
    });
  }, [messaging, store, editedId]);

  async function editLastMessage(): Promise<void> {
    const messageWindow = messaging.repository.openWindow(conversationId, { kind: 'newest' });
    if (messageWindow.getState().status !== 'ready') await messageWindow.loadAnchor();
    const message = messageWindow.getState().messages.findLast(messaging.isMessageEditable);
    if (message) startEditing(store, message);
  }

  return {
    editedMessage: edit?.message,
    cancelEdit,
    editLastMessage: () => runInBackground('Finding the last editable message', editLastMessage()),
    submitEdit() {
      if (hasChanged) messaging.saveEdit(edit.message, edit.text);
      cancelEdit();
    },
  };
}
