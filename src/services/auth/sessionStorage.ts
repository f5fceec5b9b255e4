// The stored device session, and removal of accounts' local data.
import type { DeviceSession } from '../../domain/account/user';
import type { Adapters } from '../../types/adapters';
import { wipeAccountFiles } from '../media/fileOperations';
import { ACCOUNTS_KEY_PREFIX, STORAGE_KEY_PREFIX } from '../storage/accountStorage';

const SESSION_KEY = `${STORAGE_KEY_PREFIX}session`;
export const CODE_REQUEST_KEY = `${STORAGE_KEY_PREFIX}codeRequest`;

/** `ending`: the user has signed out, and the credentials may still be stored. */
type StoredSession = DeviceSession | 'ending';

export async function readStoredSession({
  keyValueStore,
  reportError,
}: Adapters): Promise<StoredSession | 'unreadable' | null> {
  const json = await keyValueStore.getItem(SESSION_KEY);
  try {
    return json ? (JSON.parse(json) as StoredSession) : null;
  } catch (error) {
    reportError(`Reading row ${SESSION_KEY}`, error);
    return 'unreadable';
  }
}

/** Also removes the code request, which belongs to the state that ends. */
export async function writeStoredSession(adapters: Adapters, session: StoredSession): Promise<void> {
  try {
    await adapters.keyValueStore.writeEntries([
      [SESSION_KEY, JSON.stringify(session)],
      [CODE_REQUEST_KEY, null],
    ]);
  } catch (error) {
    // A full disk must not prevent a sign-out.
    if (session !== 'ending') throw error;
    await removeStoredSession(adapters);
  }
}

export function removeStoredSession({ keyValueStore }: Adapters): Promise<void> {
  return keyValueStore.writeEntries([[SESSION_KEY, null]]);
}

/** Removes the rows and files of every account except `retainedUserId`. */
export async function wipeAccountData(adapters: Adapters, retainedUserId: string | null): Promise<void> {
  const { exitJournal } = adapters.keyValueStore;
  const isRetained = (key: string): boolean => key.startsWith(`${ACCOUNTS_KEY_PREFIX}${retainedUserId}/`);
  exitJournal?.recordEntries(exitJournal.readEntries().filter(([key]) => isRetained(key)));
  const keys = (await adapters.keyValueStore.getKeys()).filter(
    (key) => key.startsWith(ACCOUNTS_KEY_PREFIX) && !isRetained(key),
  );
  await adapters.keyValueStore.writeEntries(keys.map((key) => [key, null]));
  await wipeAccountFiles(adapters, retainedUserId);
}
