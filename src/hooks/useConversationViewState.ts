// The mutable record of what a conversation restores when it is opened again.
import { useNavigationStore } from '../context/AccountContext';
import type { ConversationViewState } from '../stores/navigationStore';

interface ViewStateAccess {
  readViewState(): ConversationViewState;
  updateViewState(changes: ConversationViewState): void;
}

export function useConversationViewState(conversationId: string): ViewStateAccess {
  const { viewStates } = useNavigationStore().getState();
  const readViewState = (): ConversationViewState => viewStates.get(conversationId) ?? {};
  return {
    readViewState,
    updateViewState: (changes) => void viewStates.set(conversationId, { ...readViewState(), ...changes }),
  };
}
