// Backend on the Firebase JavaScript SDK.
import { mapValues } from 'es-toolkit/object/mapValues';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  writeBatch,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import { httpsCallable, type FunctionsError } from 'firebase/functions';
import type { FirebaseConnection } from '../../config/firebase';
import { AppError } from '../../domain/common/errors';
import type {
  Backend,
  CallableContract,
  ErrorListener,
  QueryUpdate,
  RemoteDocument,
  Unsubscribe,
} from '../../types/backend';
import { decodeDocument } from '../../utils/timestamps';
import { getCallableErrorReason } from './callableErrors';
import { buildQuery, encodeValue } from './firestoreEncoding';

const CALLABLE_TIMEOUT_MS = 30_000;
const MIN_RESUBSCRIBE_DELAY_MS = 500;
const MAX_RESUBSCRIBE_DELAY_MS = 30_000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toRemoteDocument<T>(snapshot: QueryDocumentSnapshot): RemoteDocument<T> {
  return { path: snapshot.ref.path, value: decodeDocument<T>(snapshot)! };
}

function toQueryUpdate<T>(snapshot: QuerySnapshot): QueryUpdate<T> {
  const changes = snapshot.docChanges(LISTEN_OPTIONS);
  return {
    changedDocuments: changes
      .filter((change) => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
      .map((change) => toRemoteDocument<T>(change.doc)),
    removedPaths: changes.filter((change) => change.type === 'removed').map((change) => change.doc.ref.path),
    size: snapshot.size,
    isFromServer: !snapshot.metadata.fromCache,
  };
}

/** The SDK ends a listener at its first error. */
function subscribeWithRetry(
  onError: ErrorListener | undefined,
  attachListener: (error: ErrorListener) => Unsubscribe,
): Unsubscribe {
  let delayMs = MIN_RESUBSCRIBE_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let detachListener = attachListener(scheduleRetry);
  function scheduleRetry(error: unknown): void {
    onError?.(error);
    timer = setTimeout(() => (detachListener = attachListener(scheduleRetry)), delayMs);
    delayMs = Math.min(delayMs * 2, MAX_RESUBSCRIBE_DELAY_MS);
  }
  return () => {
    clearTimeout(timer);
    detachListener();
  };
}

export function createFirebaseBackend({ app, auth, firestore, functions, probeUrl }: FirebaseConnection): Backend {
  let isNetworkEnabled = true;
  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    async signOut() {
      await auth.signOut();
      await deleteApp(app);
    },
    async getAuthenticatedUserId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    async callFunction<Request, Response>({ name }: CallableContract<Request, Response>, request: Request) {
      try {
        const callable = httpsCallable<Request, Response>(functions, name, { timeout: CALLABLE_TIMEOUT_MS });
        return (await callable(request)).data;
      } catch (error) {
        const { code, message } = error as FunctionsError;
        const reason = getCallableErrorReason(error as FunctionsError);
        throw new AppError(reason, `${name} failed with ${code}: ${message}`);
      }
    },
    async commitWrites(writes) {
      const batch = writeBatch(firestore);
      for (const { path, fields, merge = false } of writes) {
        batch.set(doc(firestore, path), mapValues(fields, encodeValue), { merge });
      }
      await batch.commit();
    },
    async getDocument<T>(path: string) {
      const snapshot = await getDocFromServer(doc(firestore, path));
      if (snapshot.metadata.hasPendingWrites) throw new Error(`Document ${path} has pending local writes`);
      return decodeDocument<T>(snapshot);
    },
    async getDocuments(query) {
      const snapshot = await getDocsFromServer(buildQuery(firestore, query));
      return snapshot.docs.filter(({ metadata }) => !metadata.hasPendingWrites).map((item) => toRemoteDocument(item));
    },
    subscribeToDocument: <T>(path: string, onValue: (value: T | null) => void, onError?: ErrorListener) =>
      subscribeWithRetry(onError, (error) =>
        onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
          error,
          next: (snapshot) => {
            const { fromCache, hasPendingWrites } = snapshot.metadata;
            if (!fromCache && !hasPendingWrites) onValue(decodeDocument<T>(snapshot));
          },
        }),
      ),
    subscribeToQuery: (query, onUpdate, onError) =>
      subscribeWithRetry(onError, (error) =>
        onSnapshot(buildQuery(firestore, query), LISTEN_OPTIONS, {
          error,
          next: (snapshot) => onUpdate(toQueryUpdate(snapshot)),
        }),
      ),
    probeHost: (signal) =>
      fetch(probeUrl, { signal, mode: 'no-cors', cache: 'no-store', credentials: 'omit' }).then(
        () => true,
        () => false,
      ),
    async setNetworkEnabled(isEnabled) {
      // On an enabled client, enableNetwork starts each open stream a second time, which fails the SDK permanently.
      if (isEnabled === isNetworkEnabled) return;
      isNetworkEnabled = isEnabled;
      await (isEnabled ? enableNetwork(firestore) : disableNetwork(firestore));
    },
  };
}
