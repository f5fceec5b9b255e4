// Where Firebase Authentication keeps its session on desktop.
import { browserLocalPersistence, indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

/**
 * Auth moves a session to the first entry, and version 1.0.0 stored it in IndexedDB. That entry is left out once the
 * session has moved, because Auth waits 50 ms for the service worker whenever it is listed.
 */
export function listAuthPersistences(): Persistence[] {
  const hasSession = Object.keys(localStorage).some((key) => key.startsWith('firebase:authUser:'));
  return hasSession ? [browserLocalPersistence] : [browserLocalPersistence, indexedDBLocalPersistence];
}
