// Renders its content once the account's local state is loaded. Until then, only the chat list's snapshot is valid.
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';

export function LocalStateGate({ children }: PropsWithChildren): ReactNode {
  const { messaging, loadLocalState } = useAccountClient();
  // `connectClient` reports a failure.
  useEffect(() => void loadLocalState().catch(() => undefined), [loadLocalState]);
  return useStore(messaging.chatList, ({ isLoaded }) => isLoaded) && children;
}
