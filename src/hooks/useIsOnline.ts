// Whether the server can be reached, as far as the app knows. Before sign-in, it knows only whether there is a network.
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
