// This device's part in one call: follows the call document, and owns the media, the tones and the timers.
import type { StoreApi } from 'zustand/vanilla';
import type { PublicProfile } from '../../domain/account/user';
import {
  DEFAULT_OUTPUT_ID,
  type CallAudio,
  type CallMedia,
  type CallMediaState,
  type CallPhase,
  type CallRecord,
  type CallTone,
  type IceServer,
  type SignalChannel,
} from '../../domain/call/call';
import { transitionCallContract, type CallAction, type CallRequest } from '../../domain/call/callCallables';
import { applyCallAction, getCallSummary, isCallLive, isDeviceInCall } from '../../domain/call/callStateMachine';
import type { CallSummary } from '../../domain/message/message';
import type { AccountCore } from '../account/accountCore';
import { assertOnline } from './assertOnline';
import type { CallStoreState } from './callService';
import { openSignalChannel } from './signalChannel';

export const LEASE_RENEWAL_INTERVAL_MS = 10_000;
export const MEDIA_TIMEOUT_MS = 20_000;
const MIN_EXPIRY_DELAY_MS = 500;
const DISMISS_DELAYS_MS = { ended: 1_500, missed: 1_500, declined: 3_000, busy: 4_000, failed: 8_000 };
const PHASE_TONES: Partial<Record<CallPhase, CallTone>> = { incoming: 'ringtone', ringing: 'ringback' };

export interface CallControls {
  /** Rejects with an `AppError`, and the call keeps ringing. */
  acceptCall(): Promise<void>;
  /** Cancels, declines or hangs up. */
  leaveCall(): void;
  setMuted(isMuted: boolean): void;
  selectOutput(outputId: string): Promise<void>;
  setMinimized(isMinimized: boolean): void;
  /** Removes an ended call from the store before its delay is over. */
  dismissCall(): void;
}

export interface CallSession extends CallControls {
  isActive(): boolean;
  startRinging(): void;
  /** Sends `start` after `previousExit`, which releases the lease of this device's previous call. */
  startCalling(media: CallMedia, previousExit: Promise<unknown>): Promise<void>;
  acceptWithMedia(media: CallMedia): Promise<void>;
}

interface CallSessionOptions {
  core: AccountCore;
  store: StoreApi<CallStoreState>;
  audio: CallAudio;
  initialCall: CallRecord;
  peer: PublicProfile;
  /**
   * `storedCallId` resolves once `start` has settled, to `null` if the server confirmed no call.
   * `action` is what the server must still be sent.
   */
  onExit(storedCallId: Promise<string | null>, action: CallAction | null): void;
}

export function createCallSession({ core, store, audio, initialCall, peer, onExit }: CallSessionOptions): CallSession {
  const settings = { isEndedByUser: false, isMuted: false, isMinimized: false, outputId: DEFAULT_OUTPUT_ID };
  const timers: Partial<Record<'expiry' | 'renewal' | 'media' | 'dismissal', ReturnType<typeof setTimeout>>> = {};
  const cleanups: (() => void)[] = [];
  let call = initialCall;
  let isActive = true;
  let isStored = false;
  let startRequest: Promise<unknown> = Promise.resolve();
  let channel: SignalChannel | undefined;
  let iceServers: IceServer[] | undefined;
  let media: CallMedia | undefined;
  let mediaPhase: 'connecting' | 'connected' | 'reconnecting' | undefined;
  let summary: CallSummary | null = null;
  let playback: { tone: CallTone; stopTone(): void } | undefined;

  function setTimer(name: keyof typeof timers, delayMs: number, callback: () => void): void {
    clearTimeout(timers[name]);
    timers[name] = setTimeout(callback, delayMs);
  }

  function getPhase(): CallPhase {
    if (!isActive) return 'ended';
    if (!media) return 'incoming';
    if (call.state === 'connected' || call.calleeId === core.userId) return mediaPhase ?? 'connecting';
    return call.state === 'ringing' ? 'ringing' : 'calling';
  }

  function updateTone(): void {
    const tone = PHASE_TONES[getPhase()];
    if (tone === playback?.tone) return;
    playback?.stopTone();
    playback = tone && { tone, stopTone: audio.playTone(tone) };
  }

  function publishState(): void {
    updateTone();
    const { id, conversationId, connectedAt } = call;
    const phase = getPhase();
    store.setState({ call: { ...settings, id, conversationId, connectedAt, peer, phase, summary }, controls: session });
  }

  function updateSettings(changes: Partial<typeof settings>): void {
    Object.assign(settings, changes);
    if (isActive) publishState();
  }

  /** Without `endSummary`, or on a device that only rang, the call disappears with no Ended screen. */
  function exitCall(action: CallAction | null, endSummary: CallSummary | null): void {
    if (!isActive) return;
    isActive = false;
    summary = endSummary;
    Object.values(timers).forEach((timer) => clearTimeout(timer));
    cleanups.forEach((cleanup) => cleanup());
    updateTone();
    media?.end();
    onExit(
      startRequest.then(() => (isStored ? call.id : null)),
      action,
    );
    if (!media || !summary) return session.dismissCall();
    publishState();
    setTimer('dismissal', DISMISS_DELAYS_MS[summary.outcome], session.dismissCall);
  }

  /** Ends the call here at once, with the outcome that the server will compute. */
  function exitWithAction(action: 'hangUp' | 'fail'): void {
    exitCall(action, getCallSummary(applyCallAction(call, action, core, core.clock.getServerTime())));
  }

  async function sendRequest(request: CallRequest): Promise<void> {
    assertOnline(core);
    const response = await core.callFunction(transitionCallContract, request);
    iceServers = response.iceServers;
    handleCallUpdate(response.call);
  }

  const sendAction = (action: CallAction): Promise<void> => sendRequest({ action, callId: call.id });
  const failCall = (): void => exitWithAction('fail');

  function scheduleRenewal(delayMs: number): void {
    setTimer('renewal', delayMs, () => {
      scheduleRenewal(LEASE_RENEWAL_INTERVAL_MS);
      // The lease outlasts several failed renewals.
      sendAction('renew').catch(() => undefined);
    });
  }

  function updateMediaTimeout(): void {
    if (mediaPhase === 'connected') {
      clearTimeout(timers.media);
      delete timers.media;
    } else if (call.state === 'connected' && !timers.media) setTimer('media', MEDIA_TIMEOUT_MS, failCall);
  }

  function handleMediaState(state: CallMediaState): void {
    if (state === 'failed') failCall();
    if (!isActive) return;
    if (state === 'connected') mediaPhase = 'connected';
    else if (mediaPhase === 'connected') mediaPhase = 'reconnecting';
    updateMediaTimeout();
    publishState();
  }

  /** The caller starts while the call rings, so its offer and candidates are there when the callee accepts. */
  function startMediaWhenReady(): void {
    if (mediaPhase || !media || !channel || !iceServers || !isDeviceInCall(call, core.deviceId)) return;
    mediaPhase = 'connecting';
    media.start({
      channel,
      isCaller: call.callerId === core.userId,
      getIceServers: () => iceServers ?? [],
      onStateChange: handleMediaState,
      subscribeToNetworkChange: (listener) => core.connection.subscribeToOnline((isOnline) => isOnline && listener()),
    });
  }

  function handleCallUpdate(update: CallRecord | null): void {
    if (!update || update.revision < call.revision) return;
    call = update;
    isStored = true;
    if (!isCallLive(call)) exitCall(null, getCallSummary(call));
    else if (call.state === 'connected' && !isDeviceInCall(call, core.deviceId)) exitCall(null, null);
    // The server applied an `accept` that this device had given up on.
    else if (call.state === 'connected' && !media) failCall();
    if (!isActive) return;

    if (!channel) {
      channel = openSignalChannel(core, call.id, (cleanup) => cleanups.push(cleanup));
      cleanups.push(core.backend.subscribeToDocument(`calls/${call.id}`, handleCallUpdate));
    }
    if (call.state === 'connected' && !timers.renewal) {
      // The two devices alternate, so their transactions do not contend.
      scheduleRenewal(LEASE_RENEWAL_INTERVAL_MS / (call.callerId === core.userId ? 2 : 1));
    }
    const expiryDelayMs = Math.max(call.expiresAt - core.clock.getServerTime(), MIN_EXPIRY_DELAY_MS);
    setTimer('expiry', expiryDelayMs, () => void sendAction('expire').catch(failCall));
    updateMediaTimeout();
    publishState();
    startMediaWhenReady();
  }

  const session: CallSession = {
    isActive: () => isActive,
    startRinging() {
      handleCallUpdate(call);
      // Without the confirmation, the caller sees Calling instead of Ringing.
      sendAction('ring').catch(() => undefined);
    },
    async startCalling(openedMedia, previousExit) {
      media = openedMedia;
      const request = previousExit.then(async () => {
        if (isActive) await sendRequest({ action: 'start', callId: call.id, calleeId: call.calleeId });
      });
      startRequest = request.catch(() => exitCall('hangUp', null));
      publishState();
      await request;
    },
    async acceptWithMedia(openedMedia) {
      if (getPhase() !== 'incoming') return openedMedia.end();
      media = openedMedia;
      media.mute(settings.isMuted);
      publishState();
      try {
        await sendAction('accept');
      } catch (error) {
        // The listener can confirm an `accept` whose response was lost.
        if (!isActive || call.state === 'connected') return;
        openedMedia.end();
        media = undefined;
        publishState();
        throw error;
      }
    },
    acceptCall: async () => session.acceptWithMedia(await audio.openMedia()),
    leaveCall() {
      settings.isEndedByUser = true;
      exitWithAction('hangUp');
    },
    setMuted(isMuted) {
      if (isActive) media?.mute(isMuted);
      updateSettings({ isMuted });
    },
    async selectOutput(outputId) {
      if (isActive) await media?.speaker(outputId);
      updateSettings({ outputId });
    },
    setMinimized: (isMinimized) => updateSettings({ isMinimized }),
    dismissCall() {
      clearTimeout(timers.dismissal);
      if (!isActive && store.getState().controls === session) store.setState({ call: null, controls: null });
    },
  };
  return session;
}
