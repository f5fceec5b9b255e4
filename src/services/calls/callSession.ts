// This device's part in one call: runs the session machine, and turns the user's actions into its events.
import type { Device } from '../../domain/account/user';
import type { CallRecord } from '../../domain/call/call';
import type { ActionRequest, EntryRequest } from '../../domain/call/callCallables';
import type { CallEndReason, CallPhase, CallSettings, CallSubject } from '../../domain/call/localCall';
import { transitionSession, type SessionEvent } from '../../domain/call/sessionMachine';
import {
  CONFIRMATION_TIMEOUT_MS,
  createSessionState,
  getAudioDeadline,
  getCallPhase,
  holdsMicrophone,
  toLocalCall,
} from '../../domain/call/sessionState';
import type { CallControls, CallStores } from '../../stores/callStore';
import type { CallAudio, CallMedia, CallTone } from '../../types/calls';
import { createStateRunner, startTimeout } from '../../utils/stateRunner';
import type { AccountCore } from '../account/accountCore';
import type { SessionContext } from './sessionContext';
import { addMediaEffects } from './sessionMedia';
import { addRequestEffects, sendRequest } from './sessionRequests';

const PHASE_TONES: Partial<Record<CallPhase, CallTone>> = { incoming: 'ringtone', ringing: 'ringback' };
/** Long enough to read the reason. */
const DISMISS_DELAYS_MS: Record<CallEndReason, number | null> = {
  dismissed: null,
  left: 1_500,
  ended: 1_500,
  missed: 1_500,
  declined: 3_000,
  busy: 4_000,
  removed: 4_000,
  transferred: 4_000,
  peerLost: 4_000,
  transferFailed: 8_000,
  failed: 8_000,
};

export interface CallSession extends Pick<SessionContext, 'getState' | 'dispatchEvent'> {
  /** Takes ownership of `media`. Sends `request` after `previousExit`, which releases the previous call's lease. */
  enterCall(media: CallMedia, request: EntryRequest, previousExit?: Promise<unknown>): Promise<void>;
}

interface CallSessionOptions extends Pick<CallStores, 'store'> {
  core: AccountCore;
  audio: CallAudio;
  call: CallRecord;
  subject: CallSubject;
  microphoneId: string;
  isContact(userId: string): boolean;
  onSelectMicrophone(microphoneId: string): void;
  /** `exitRequest` must not be sent before `entry` has settled. */
  onEnd(exitRequest: ActionRequest | null, entry: Promise<unknown>): void;
}

export function createCallSession(options: CallSessionOptions): CallSession {
  const { core, store, audio, subject } = options;
  const { userId, deviceId, clock } = core;
  const runner = createStateRunner(
    createSessionState({ userId, deviceId }, options.call, options.microphoneId),
    (state, event: SessionEvent) => transitionSession(state, event, clock.getServerTime()),
  );
  const { getState, dispatchEvent, addEffect } = runner;
  const context = { ...runner, core };
  const changeSettings = (settings: Partial<CallSettings>): void =>
    dispatchEvent({ type: 'settingsChanged', settings });
  /** The resources of the latest attempt to enter. */
  let attempt: { media: CallMedia; entry?: Promise<unknown> } | undefined;

  async function sendEntry(request: EntryRequest, previousExit?: Promise<unknown>): Promise<void> {
    await previousExit;
    if (!holdsMicrophone(getState())) return;
    try {
      await sendRequest(context, request);
    } catch (error) {
      if (getState().stage.name === 'entering') {
        dispatchEvent({ type: 'entryRejected' });
        throw error;
      }
      // The listener has confirmed an entry whose response was lost. A repetition returns the ICE servers.
      if (holdsMicrophone(getState())) await sendRequest(context, request).catch(() => undefined);
    }
  }

  async function enterCall(media: CallMedia, request: EntryRequest, previousExit?: Promise<unknown>): Promise<void> {
    if (!['idle', 'ringing'].includes(getState().stage.name)) return media.end();
    const entry = sendEntry(request, previousExit);
    attempt = { media, entry: entry.catch(() => undefined) };
    dispatchEvent({ type: 'entryRequested', request });
    await entry;
  }

  async function loadTransferTargetName(targetDeviceId: string): Promise<void> {
    const device = await core.backend.getDocument<Device>(`devices/${targetDeviceId}`);
    if (device) dispatchEvent({ type: 'transferTargetNamed', deviceName: device.name });
  }

  const controls: CallControls = {
    activity: addMediaEffects(context, () => attempt!.media, options.isContact),
    async acceptCall() {
      const media = await audio.openMedia(getState().settings.microphoneId);
      await enterCall(media, { action: 'join', callId: getState().call.id, endpointId: core.adapters.generateId() });
    },
    leaveCall: () => dispatchEvent({ type: 'leaveRequested' }),
    setMuted: (isMuted) => changeSettings({ isMuted }),
    async selectOutput(outputId) {
      if (holdsMicrophone(getState())) await attempt!.media.speaker(outputId);
      changeSettings({ outputId });
    },
    selectMicrophone(microphoneId) {
      options.onSelectMicrophone(microphoneId);
      changeSettings({ microphoneId, isMicrophoneReset: false });
    },
    setMinimized: (isMinimized) => changeSettings({ isMinimized }),
    dismissCall: () => dispatchEvent({ type: 'dismissed' }),
  };

  addRequestEffects(context);
  addEffect(
    (state) => PHASE_TONES[getCallPhase(state)],
    (tone) => audio.playTone(tone),
  );
  addEffect(getAudioDeadline, (deadline) =>
    startTimeout(() => dispatchEvent({ type: 'audioTimedOut' }), deadline - clock.getServerTime()),
  );
  addEffect(
    ({ stage }) => stage.name === 'transferring' && !stage.isMuteKnown,
    () => startTimeout(() => dispatchEvent({ type: 'confirmationTimedOut' }), CONFIRMATION_TIMEOUT_MS),
  );
  addEffect(
    ({ stage }) => stage.name === 'ended' && DISMISS_DELAYS_MS[stage.reason],
    (delayMs) => startTimeout(controls.dismissCall, delayMs),
  );
  addEffect(
    ({ stage, call }) =>
      stage.name === 'ended' && stage.reason === 'transferred' && call.participants[userId]?.endpoint?.deviceId,
    (targetDeviceId) =>
      core.runInBackground('Reading the target of a transfer', loadTransferTargetName(targetDeviceId)),
  );
  addEffect(
    (state) => ({ call: toLocalCall(state, subject) }),
    ({ call }) => store.setState(call ? { call, controls } : { call: null, controls: null }),
  );
  addEffect(
    ({ stage }) => stage.name === 'ended' && { exitRequest: stage.exitRequest },
    ({ exitRequest }) => options.onEnd(exitRequest, attempt?.entry ?? Promise.resolve()),
  );

  return { getState, dispatchEvent, enterCall };
}
