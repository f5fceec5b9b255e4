// The signed-in user's own profile.
import { createStore } from 'zustand/vanilla';
import { saveProfileContract } from '../../domain/account/accountCallables';
import type { User } from '../../domain/account/user';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountCore, AccountService } from './accountCore';

const STORAGE_KEY = 'profile';

export interface ProfileService extends AccountService {
  /** `user` is `null` until Profile Setup is complete. */
  store: ReadonlyStore<{ user: User | null }>;
  loadProfile(): Promise<void>;
  storeUser(user: User): void;
  /** Creates the profile or changes its handle. Needs a connection. */
  saveProfile(profile: Pick<User, 'displayName' | 'handle'>): Promise<void>;
  /** Applies at once and is queued while offline. */
  updateProfile(fields: Partial<Pick<User, 'displayName' | 'avatarKey' | 'language'>>): void;
}

export function createProfileService(core: AccountCore): ProfileService {
  const store = createStore<{ user: User | null }>(() => ({ user: null }));
  const path = `users/${core.userId}`;

  function storeUser(serverUser: User): void {
    const user = { ...serverUser, ...core.documentWrites.getPendingFields(path) };
    store.setState({ user });
    void core.storage.writeValue(STORAGE_KEY, user);
  }

  return {
    store,
    storeUser,
    async loadProfile() {
      store.setState({ user: await core.storage.readValue<User>(STORAGE_KEY) });
    },
    startSync() {
      core.addCleanup(core.backend.subscribeToDocument<User>(path, (user) => user && storeUser(user)));
    },
    async saveProfile(profile) {
      storeUser(await core.callFunction(saveProfileContract, profile));
    },
    updateProfile(fields) {
      const { user } = store.getState();
      if (!user) return;
      core.documentWrites.enqueueWrite(path, fields);
      storeUser(user);
    },
  };
}
