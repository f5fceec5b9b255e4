// Whether the server is reachable or, before sign-in, whether there is a network.
import { useSyncExternalStore } from 'react';
import { useAppServices } from '../context/AppContext';

export function useIsOnline(): boolean {
  const { session, adapters } = useAppServices();
  const connection = session.store.getState().client?.connection;
  return useSyncExternalStore(
    (connection ?? adapters.deviceStatus).subscribe,
    () => connection?.isOnline() ?? adapters.deviceStatus.getState().isOnline,
  );
}
