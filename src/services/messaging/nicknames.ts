// The user's private names for contacts. Each is a field of the direct chat's state, so they need no listener.
import { mapValues } from 'es-toolkit/object/mapValues';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { applyNickname, getContactLinkId } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import type { ReadonlyStore } from '../../types/adapters';
import type { ChatTables } from './chatTables';

/** The state is the nicknames by user id. */
export interface Nicknames extends ReadonlyStore<Record<string, string>> {
  /** The tables must be loaded. */
  observeTables(): void;
  /** The result keeps its identity until `profiles` or a nickname changes. */
  applyNicknames(profiles: Chat['profiles']): Chat['profiles'];
  /** An empty `nickname` removes it. Applies at once and is queued while offline. */
  setNickname(peerId: string, nickname: string): void;
}

export function createNicknames(userId: string, { conversationStates }: ChatTables): Nicknames {
  const store = createStore<Record<string, string>>(() => ({}));
  let cache = new WeakMap<Chat['profiles'], Chat['profiles']>();
  const getPeerId = (linkId: string): string | undefined => linkId.split('_').find((id) => id !== userId);

  function readNicknames(): void {
    const states = conversationStates.listRecords().filter(({ nickname }) => nickname);
    const nicknames = Object.fromEntries(states.map(({ id, nickname }) => [getPeerId(id), nickname]));
    if (shallow(nicknames, store.getState())) return;
    cache = new WeakMap();
    store.setState(nicknames, true);
  }

  return {
    ...store,
    observeTables() {
      conversationStates.subscribe(readNicknames);
      readNicknames();
    },
    applyNicknames(profiles) {
      if (!cache.has(profiles)) {
        const nicknames = store.getState();
        const hasNickname = Object.keys(profiles).some((id) => id in nicknames);
        cache.set(
          profiles,
          hasNickname ? mapValues(profiles, (profile) => applyNickname(profile, nicknames)) : profiles,
        );
      }
      return cache.get(profiles)!;
    },
    setNickname: (peerId, nickname) => conversationStates.writeFields(getContactLinkId(userId, peerId), { nickname }),
  };
}
