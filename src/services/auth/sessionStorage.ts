// The stored device session, and removal of accounts' local data.
import type { DeviceSession } from '../../domain/account/user';
import type { Adapters } from '../../types/adapters';
import { wipeAccountFiles } from '../media/mediaService';
import { ACCOUNTS_KEY_PREFIX, STORAGE_KEY_PREFIX } from '../storage/accountStorage';

const SESSION_KEY = `${STORAGE_KEY_PREFIX}session`;
export const CODE_REQUEST_KEY = `${STORAGE_KEY_PREFIX}codeRequest`;

export async function readStoredSession({ keyValueStore }: Adapters): Promise<DeviceSession | null> {
  const json = await keyValueStore.getItem(SESSION_KEY);
  return json ? (JSON.parse(json) as DeviceSession) : null;
}

/** Also removes the code request, which belongs to the state that ends. */
export function writeStoredSession({ keyValueStore }: Adapters, session: DeviceSession | null): Promise<void> {
  return keyValueStore.writeEntries([
    [SESSION_KEY, session && JSON.stringify(session)],
    [CODE_REQUEST_KEY, null],
  ]);
}

/** Removes the rows and files of every account except `retainedUserId`. */
export async function wipeAccountData(adapters: Adapters, retainedUserId: string | null): Promise<void> {
  const keys = (await adapters.keyValueStore.getKeys()).filter(
    (key) => key.startsWith(ACCOUNTS_KEY_PREFIX) && !key.startsWith(`${ACCOUNTS_KEY_PREFIX}${retainedUserId}/`),
  );
  await adapters.keyValueStore.writeEntries(keys.map((key) => [key, null]));
  await wipeAccountFiles(adapters, retainedUserId);
}
