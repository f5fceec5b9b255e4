// What exists while an account is signed in: its client, its navigation state and its overlays.
import { createContext, use, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountClient } from '../services/account/accountClient';
import { createNavigationStore, type NavigationState } from '../stores/navigationStore';
import { createOverlayStore, type OverlayStore } from '../stores/overlayStore';

const ClientContext = createContext<AccountClient | null>(null);
const NavigationStoreContext = createContext<StoreApi<NavigationState> | null>(null);
const OverlayContext = createContext<OverlayStore | null>(null);

export function AccountProvider({ client, children }: { client: AccountClient; children: ReactNode }): ReactNode {
  const [navigationStore] = useState(createNavigationStore);
  const [overlayStore] = useState(() => createOverlayStore(navigationStore));
  return (
    <ClientContext value={client}>
      <NavigationStoreContext value={navigationStore}>
        <OverlayContext value={overlayStore}>{children}</OverlayContext>
      </NavigationStoreContext>
    </ClientContext>
  );
}

export function useAccountClient(): AccountClient {
  return use(ClientContext)!;
}

export function useNavigationStore(): StoreApi<NavigationState> {
  return use(NavigationStoreContext)!;
}

export function useOverlayStore(): OverlayStore {
  return use(OverlayContext)!;
}
