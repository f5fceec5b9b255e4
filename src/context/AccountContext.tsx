// What exists while an account is signed in: its client and its overlays.
import { createContext, use, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountClient } from '../services/account/accountClient';
import { createOverlayStore, type OverlayState } from '../stores/overlayStore';

const ClientContext = createContext<AccountClient | null>(null);
const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function AccountProvider({ client, children }: { client: AccountClient; children: ReactNode }): ReactNode {
  const [overlayStore] = useState(createOverlayStore);
  return (
    <ClientContext value={client}>
      <OverlayContext value={overlayStore}>{children}</OverlayContext>
    </ClientContext>
  );
}

export function useAccountClient(): AccountClient {
  return use(ClientContext)!;
}

export function useOverlayStore(): StoreApi<OverlayState> {
  return use(OverlayContext)!;
}
