// The signed-in user's own profile.
import { createStore } from 'zustand/vanilla';
import { saveProfileContract } from '../../domain/account/accountCallables';
import type { User } from '../../domain/account/user';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountCore } from './accountCore';

const STORAGE_KEY = 'profile';
const REVISION_KEY = 'profileRevision';

export interface ProfileService {
  /** `user` is `null` until Profile Setup is complete. */
  store: ReadonlyStore<{ user: User | null }>;
  loadProfile(): Promise<void>;
  storeUser(user: User): void;
  /** Listens to the profile unless the stored copy has `revision`, the device session's count of its changes. */
  syncProfile(revision: number): void;
  /** Creates the profile or changes its handle. Needs a connection. */
  saveProfile(profile: Pick<User, 'displayName' | 'handle'>): Promise<void>;
  /** Applies at once and is queued while offline. */
  updateProfile(fields: Partial<Pick<User, 'displayName' | 'avatarKey' | 'language'>>): void;
}

export function createProfileService(core: AccountCore): ProfileService {
  const store = createStore<{ user: User | null }>(() => ({ user: null }));
  const path = `users/${core.userId}`;
  let storedRevision: number | null = null;
  let isListening = false;

  function storeUser(serverUser: User): void {
    const user = { ...serverUser, ...core.documentWrites.getPendingFields(path) };
    store.setState({ user });
    void core.storage.writeValue(STORAGE_KEY, user);
  }

  function storeRevision(revision: number | null): void {
    storedRevision = revision;
    void core.storage.writeValue(REVISION_KEY, revision);
  }

  function attachListener(revision: number | null): void {
    if (isListening) return;
    isListening = true;
    const unsubscribe = core.backend.subscribeToDocument<User>(path, (user) => {
      if (user) storeUser(user);
      if (!core.documentWrites.getPendingFields(path)) storeRevision(revision);
    });
    core.addCleanup(unsubscribe);
  }

  return {
    store,
    storeUser,
    async loadProfile() {
      const [user, revision] = await Promise.all([
        core.storage.readValue<User>(STORAGE_KEY),
        core.storage.readValue<number>(REVISION_KEY),
      ]);
      storedRevision = user && revision;
      store.setState({ user });
    },
    syncProfile(revision) {
      if (revision !== storedRevision) attachListener(revision);
    },
    async saveProfile(profile) {
      storeUser(await core.callFunction(saveProfileContract, profile));
    },
    updateProfile(fields) {
      const { user } = store.getState();
      if (!user) return;
      core.documentWrites.enqueueWrite(path, fields);
      storeUser(user);
      // If the server refuses the change, only the listener restores the profile.
      storeRevision(null);
      attachListener(null);
    },
  };
}
