// The invitation that the phone app has yet to open. It is stored, since the system can end the app during sign-in.
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { parseInvitationToken } from '../../domain/invitation/invitationUrls';
import type { CreatePendingInvitation, PendingInvitation } from '../../types/adapters';
import { createSerialQueue } from '../../utils/scheduling';
import { STORAGE_KEY_PREFIX } from '../storage/accountStorage';

const STORAGE_KEY = `${STORAGE_KEY_PREFIX}pendingInvitation`;

export const createPendingInvitation: CreatePendingInvitation = ({ keyValueStore, reportError }) => {
  const store: PendingInvitation = createStore(() => ({}));
  const runSerially = createSerialQueue();

  function receiveLink(url: string | null): void {
    const token = url && parseInvitationToken(url);
    if (token) store.setState({ token });
  }

  async function restoreToken(): Promise<void> {
    receiveLink(await Linking.getInitialURL());
    const json = await runSerially(() => keyValueStore.getItem(STORAGE_KEY));
    if (json && !store.getState().token) store.setState({ token: JSON.parse(json) as string });
  }

  store.subscribe(({ token }) => {
    runSerially(() => keyValueStore.writeEntries([[STORAGE_KEY, token ? JSON.stringify(token) : null]])).catch(
      (error: unknown) => reportError('Storing the pending invitation', error),
    );
  });
  Linking.addEventListener('url', ({ url }) => receiveLink(url));
  restoreToken().catch((error: unknown) => reportError('Restoring the pending invitation', error));
  return store;
};
