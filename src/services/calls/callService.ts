// Voice calls. Only the listener runs at start-up; the controller and the audio stack load with the first call.
import { createStore } from 'zustand/vanilla';
import { LIVE_CALL_STATES, type CallRecord, type LocalCall } from '../../domain/call/call';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountCore, AccountService } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import { assertOnline } from './assertOnline';
import type { CallController } from './callController';
import type { CallControls } from './callSession';

/** `call.phase` is `incoming` exactly while this device rings. */
export type CallStoreState = { call: null; controls: null } | { call: LocalCall; controls: CallControls };

export interface CallService extends AccountService {
  store: ReadonlyStore<CallStoreState>;
  /** Rejects with an `AppError` when no call starts. */
  startCall(peerId: string): Promise<void>;
}

export function createCallService(core: AccountCore, { contacts }: { contacts: ContactService }): CallService {
  const store = createStore<CallStoreState>(() => ({ call: null, controls: null }));
  let liveCall: CallRecord | undefined;
  let controller: CallController | undefined;

  async function loadController(): Promise<CallController> {
    if (controller) return controller;
    const [{ createCallController }, audio] = await Promise.all([
      import('./callController'),
      core.adapters.loadCallAudio(),
    ]);
    return (controller ??= createCallController({ core, contacts, store, audio, getLiveCall: () => liveCall }));
  }

  return {
    store,
    startSync() {
      const unsubscribe = core.backend.subscribeToQuery<CallRecord>(
        {
          path: 'calls',
          filters: [
            ['participantIds', 'array-contains', core.userId],
            ['state', 'in', LIVE_CALL_STATES],
          ],
          // The lease allows an account one live call.
          limit: 1,
        },
        ({ changedDocuments, size }) => {
          liveCall = size === 0 ? undefined : (changedDocuments[0]?.value ?? liveCall);
          if (!liveCall) return;
          loadController().then(
            ({ handleLiveCall }) => handleLiveCall(),
            (error: unknown) => core.adapters.reportError('loadCallController', error),
          );
        },
      );
      core.addCleanup(unsubscribe);
    },
    async startCall(peerId) {
      assertOnline(core);
      await (await loadController()).startCall(peerId);
    },
  };
}
