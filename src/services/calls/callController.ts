// Decides which call this device is in: starts one, rings for one, or closes one that it has left.
import type { StoreApi } from 'zustand/vanilla';
import { getContactLinkId, getPeerProfile } from '../../domain/account/contactLinks';
import type { ContactLink } from '../../domain/account/user';
import type { CallAudio, CallRecord } from '../../domain/call/call';
import { transitionCallContract, type CallAction } from '../../domain/call/callCallables';
import { createCallRecord, isCallOverdue, isCallUnanswered, isDeviceInCall } from '../../domain/call/callStateMachine';
import { AppError } from '../../domain/common/errors';
import type { AccountCore } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import type { CallStoreState } from './callService';
import { createCallSession, type CallSession } from './callSession';

export interface CallController {
  startCall(peerId: string): Promise<void>;
  handleLiveCall(): void;
}

interface CallControllerOptions {
  core: AccountCore;
  contacts: ContactService;
  store: StoreApi<CallStoreState>;
  audio: CallAudio;
  /** The account's live call, as the listener last reported it. */
  getLiveCall(): CallRecord | undefined;
}

export function createCallController(options: CallControllerOptions): CallController {
  const { core, contacts, store, audio, getLiveCall } = options;
  /** By call id: the action with which this device left, or `null` if the server ended its part. */
  const exitActions = new Map<string, CallAction | null>();
  let exitRequest: Promise<unknown> = Promise.resolve();
  let session: CallSession | undefined;
  let isOpeningMedia = false;

  /** A failed request is repeated at the listener's next update, which a reconnection also causes. */
  function sendAction(callId: string, action: CallAction): Promise<unknown> {
    return core.callFunction(transitionCallContract, { callId, action }).catch(() => undefined);
  }

  function openSession(initialCall: CallRecord, link: ContactLink): CallSession {
    session?.dismissCall();
    session = createCallSession({
      core,
      store,
      audio,
      initialCall,
      peer: getPeerProfile(link, core.userId),
      onExit(storedCallId, action) {
        exitActions.set(initialCall.id, action);
        exitRequest = storedCallId.then((callId) => {
          if (callId) exitActions.set(callId, action);
          if (callId && action) return sendAction(callId, action);
          return handleLiveCall();
        });
      },
    });
    return session;
  }

  function handleLiveCall(): void {
    const call = getLiveCall();
    if (!call || session?.isActive() || core.signal.aborted) return;
    const exitAction = exitActions.get(call.id);
    const link = contacts.links.getRecord(call.conversationId);
    if (exitAction === null) return;
    if (exitAction) {
      void sendAction(call.id, exitAction);
    } else if (isCallOverdue(call, core.clock.getServerTime())) {
      void sendAction(call.id, 'expire');
    } else if (isDeviceInCall(call, core.deviceId)) {
      // The app restarted during the call.
      exitRequest = sendAction(call.id, isCallUnanswered(call) ? 'hangUp' : 'fail');
    } else if (call.calleeId === core.userId && isCallUnanswered(call) && link?.state === 'accepted') {
      openSession(call, link).startRinging();
    }
  }

  /** A call that is ringing from the same person does not count: calling them accepts it. */
  function assertNoOtherCall(peerId: string): void {
    const { call } = store.getState();
    if (!call || call.phase === 'ended' || (call.phase === 'incoming' && call.peer.id === peerId)) return;
    throw new AppError('calls.errors.alreadyInCall', `This device is in callId ${call.id}`);
  }

  async function startCall(peerId: string): Promise<void> {
    const link = contacts.links.getRecord(getContactLinkId(core.userId, peerId));
    if (link?.state !== 'accepted') {
      throw new AppError('calls.errors.cannotCall', `peerId ${peerId} is not an accepted contact`);
    }
    assertNoOtherCall(peerId);
    if (isOpeningMedia) return;
    isOpeningMedia = true;
    const media = await audio.openMedia().finally(() => (isOpeningMedia = false));
    if (core.signal.aborted) return media.end();
    try {
      // The permission prompt can stay open for any length of time.
      assertNoOtherCall(peerId);
    } catch (error) {
      media.end();
      throw error;
    }
    if (session?.isActive()) return session.acceptWithMedia(media);

    const { userId, deviceId, adapters, clock } = core;
    const request = { userId, deviceId, callId: adapters.generateId(), calleeId: peerId };
    await openSession(createCallRecord(request, clock.getServerTime()), link).startCalling(media, exitRequest);
  }

  const unsubscribe = contacts.links.subscribe(() => {
    const { call, controls } = store.getState();
    if (call && contacts.links.getRecord(call.conversationId)?.state !== 'accepted') controls.leaveCall();
    // On a new device, a call can arrive before its contact link.
    else handleLiveCall();
  });
  core.addCleanup(() => {
    unsubscribe();
    session?.leaveCall();
    session?.dismissCall();
  });

  return { startCall, handleLiveCall };
}
