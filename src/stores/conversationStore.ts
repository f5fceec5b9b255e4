// What the user is doing in an open conversation: editing one message, or selecting several.
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { toMarkup } from '../domain/message/markupEditing';
import type { Message } from '../domain/message/message';
import { getFormattedText } from '../domain/message/messageEdits';

export interface ConversationActivity {
  /** `text` is the composer's. The chat's draft is kept meanwhile. */
  edit: { message: Message; originalText: string; text: string } | null;
  /** In the order of selection. Empty outside selection mode. */
  selectedIds: string[];
}

export type ConversationStore = StoreApi<ConversationActivity>;

export function createConversationStore(): ConversationStore {
  return createStore<ConversationActivity>(() => ({ edit: null, selectedIds: [] }));
}

export function startEditing(store: ConversationStore, message: Message): void {
  const text = toMarkup(getFormattedText(message));
  store.setState({ edit: { message, originalText: text, text } });
}

/** If `messages` has the message that was selected last, everything from that one to `toggledIds` is selected. */
export function toggleSelection(store: ConversationStore, toggledIds: string[], messages: Message[]): void {
  const { selectedIds } = store.getState();
  const ids = messages.flatMap(({ id, kind }) => (kind === 'system' ? [] : id));
  const edges = [selectedIds.at(-1)!, ...toggledIds].map((id) => ids.indexOf(id));
  const isSelected = toggledIds.every((id) => selectedIds.includes(id));
  store.setState({
    selectedIds: edges.includes(-1)
      ? (isSelected ? difference : union)(selectedIds, toggledIds)
      : union(selectedIds, ids.slice(Math.min(...edges), Math.max(...edges) + 1)),
  });
}
