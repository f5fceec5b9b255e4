// Sign-in, session restoration and sign-out. Owns the lifetime of the AccountClient.
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { createStore } from 'zustand/vanilla';
import {
  getSignOutReasonContract,
  revokeDeviceContract,
  type SignInResult,
} from '../../domain/account/accountCallables';
import type { DeviceSession, SessionDocument } from '../../domain/account/user';
import type { Adapters, ReadonlyStore } from '../../types/adapters';
import { createSerialQueue } from '../../utils/scheduling';
import type { AccountClient } from '../account/accountClient';
import { stopNotifications } from '../push/stopNotifications';
import { readStoredSession, removeStoredSession, wipeAccountData, writeStoredSession } from './sessionStorage';

/** The request continues on the server, so this only bounds how long the credentials stay. */
const REVOCATION_TIMEOUT_MS = 3_000;
/** Allows for a cold start of the function. */
const REASON_TIMEOUT_MS = 15_000;

/** Why a session ended, unless the user chose Sign out on this device. */
export type SignOutReason = 'revoked' | 'accountDeleted' | 'suspended' | 'credentialsLost' | 'unknown';

export type SessionState =
  | { status: 'loading' | 'openElsewhere'; client?: undefined }
  | { status: 'signedOut'; reason?: SignOutReason; client?: undefined }
  | { status: 'failed'; error: unknown; client?: undefined }
  | { status: 'signedIn'; client: AccountClient };

export interface SessionController {
  store: ReadonlyStore<SessionState>;
  /** The sign-in screen shows before a sign-out has removed the credentials, which cancels every running request. */
  waitForSignOut(): Promise<void>;
  completeSignIn(result: SignInResult): Promise<void>;
  /** Loads Firebase and starts the client's sync. The interface calls it after its first paint. */
  connectClient(): Promise<void>;
  signOut(): Promise<void>;
  completeAccountDeletion(): Promise<void>;
}

/** The sign-in form does not wait for its download. */
const importAccountClient = () => import('../account/accountClient');

async function loadAccountClient(adapters: Adapters, session: DeviceSession): Promise<AccountClient> {
  return (await importAccountClient()).createAccountClient(adapters, session);
}

export function createSessionController(adapters: Adapters): SessionController {
  const { backend } = adapters;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const runTransition = createSerialQueue();
  const connectedClients = new WeakSet<AccountClient>();

  async function replaceState(state: SessionState): Promise<void> {
    const { client } = store.getState();
    store.setState(state, true);
    await client?.disposeClient();
  }

  const reportFailure = (error: unknown): Promise<void> => replaceState({ status: 'failed', error });

  async function restoreSession(): Promise<void> {
    const session = await readStoredSession(adapters);
    // The rows stay for the same user's next sign-in.
    if (session === 'unreadable') return replaceState({ status: 'signedOut', reason: 'credentialsLost' });
    if (session && session !== 'ending')
      return replaceState({ status: 'signedIn', client: await loadAccountClient(adapters, session) });
    await replaceState({ status: 'signedOut' });
    // Completes a sign-out that was interrupted.
    await wipeAccountData(adapters, null);
    if (session === 'ending') await removeCredentials();
  }

  async function removeCredentials(): Promise<void> {
    await backend.signOut();
    await removeStoredSession(adapters);
  }

  /** Needs the device's token, so it precedes `removeCredentials`. */
  async function loadSignOutReason(): Promise<void> {
    const reason = await withTimeout(() => backend.callFunction(getSignOutReasonContract, {}), REASON_TIMEOUT_MS);
    await replaceState({ status: 'signedOut', reason });
  }

  async function endSession({ deviceId }: DeviceSession, reason?: SignOutReason): Promise<void> {
    if (store.getState().client?.deviceId !== deviceId) return;
    await replaceState({ status: 'loading' });
    const notificationsStopped = stopNotifications(adapters);
    await writeStoredSession(adapters, 'ending');
    await wipeAccountData(adapters, null);
    await replaceState({ status: 'signedOut', reason });
    if (reason === 'unknown')
      await loadSignOutReason().catch((error: unknown) => adapters.reportError('getSignOutReason', error));
    // If the server does not answer, the device can still be revoked from another one.
    const revokeDevice = (): Promise<void> => backend.callFunction(revokeDeviceContract, { deviceId });
    if (!reason && adapters.deviceStatus.getState().isOnline)
      await withTimeout(revokeDevice, REVOCATION_TIMEOUT_MS).catch((error: unknown) =>
        adapters.reportError('revokeDevice', error),
      );
    await Promise.all([removeCredentials(), notificationsStopped]);
  }

  function completeSignIn({ customToken, session, user }: SignInResult): Promise<void> {
    return runTransition(async () => {
      await Promise.all([backend.signIn(customToken), wipeAccountData(adapters, session.userId)]);
      const client = await loadAccountClient(adapters, session);
      if (user) client.profile.storeUser(user);
      await writeStoredSession(adapters, session);
      await replaceState({ status: 'signedIn', client });
    });
  }

  importAccountClient().catch((error: unknown) => adapters.reportError('importAccountClient', error));
  adapters.instanceLock.requestLock((isHeld) =>
    runTransition(() => (isHeld ? restoreSession() : replaceState({ status: 'openElsewhere' }))).catch(reportFailure),
  );

  return {
    store,
    completeSignIn,
    waitForSignOut: () => runTransition(async () => undefined),
    async connectClient() {
      const { client } = store.getState();
      if (!client || connectedClients.has(client)) return;
      connectedClients.add(client);
      const authenticatedUserId = await backend.getAuthenticatedUserId();
      if (client.signal.aborted) return;
      // Lost credentials are not a revocation: the outbox stays for the same user's next sign-in.
      if (authenticatedUserId !== client.userId) {
        await replaceState({ status: 'signedOut', reason: 'credentialsLost' });
        return stopNotifications(adapters);
      }
      const unsubscribe = backend.subscribeToDocument<SessionDocument>(
        `deviceSessions/${client.deviceId}`,
        (deviceSession) => {
          if (deviceSession) client.profile.syncProfile(deviceSession.profileRevision ?? 0);
          else void runTransition(() => endSession(client, 'unknown'));
        },
      );
      client.addCleanup(unsubscribe);
      client.startSync();
    },
    async signOut() {
      const { client } = store.getState();
      if (client) await runTransition(() => endSession(client));
    },
    async completeAccountDeletion() {
      const { client } = store.getState();
      if (client) await runTransition(() => endSession(client, 'accountDeleted'));
    },
  };
}
