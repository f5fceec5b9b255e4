// A session's effects on its media: it starts, configures, mutes and ends it.
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';
import {
  holdsMicrophone,
  isFollowingCall,
  isMicrophoneMuted,
  listPeers,
  type SessionState,
} from '../../domain/call/sessionState';
import type { ReadonlyStore } from '../../types/adapters';
import type { AudioActivity, CallMedia, CallMediaConfiguration } from '../../types/calls';
import type { SessionContext } from './sessionContext';
import { openSignalInbox } from './signalChannel';

const NO_ACTIVITY: AudioActivity = {
  isLocalUserSpeaking: false,
  speakingUserIds: [],
  weakUserIds: [],
  isInterrupted: false,
};

function selectConfiguration(state: SessionState): CallMediaConfiguration {
  return { peers: listPeers(state), iceServers: state.iceServers, microphoneId: state.settings.microphoneId };
}

/** `getMedia` must return the open media while the session holds the microphone. */
export function addMediaEffects(
  { core, getState, dispatchEvent, addEffect }: SessionContext,
  getMedia: () => CallMedia,
  isContact: (userId: string) => boolean,
): ReadonlyStore<AudioActivity> {
  const activity = createStore(() => NO_ACTIVITY);
  const configuration = createStore(() => selectConfiguration(getState()));

  function startMedia(): () => void {
    const { call, endpointId } = getState();
    const { openChannel, closeInbox } = openSignalInbox(core, call.id, endpointId!);
    getMedia().start({
      openChannel,
      isContact,
      getConfiguration: configuration.getState,
      subscribeToConfiguration: configuration.subscribe,
      subscribeToNetworkChange: (listener) => core.connection.subscribeToOnline((isOnline) => isOnline && listener()),
      onEvent: dispatchEvent,
      onActivity: (changes) =>
        activity.setState((current) => (isEqual({ ...current, ...changes }, current) ? current : changes)),
    });
    return closeInbox;
  }

  function endMedia(): void {
    const { stage } = getState();
    const request = stage.name === 'ended' ? stage.exitRequest : null;
    getMedia().end(request && 'leftAt' in request ? { action: request.action, leftAt: request.leftAt } : undefined);
    activity.setState(NO_ACTIVITY);
  }

  addEffect(holdsMicrophone, () => endMedia);
  addEffect(
    (state) => holdsMicrophone(state) && { isMuted: isMicrophoneMuted(state) },
    ({ isMuted }) => getMedia().mute(isMuted),
  );
  addEffect(selectConfiguration, (value) => configuration.setState(value));
  addEffect((state) => holdsMicrophone(state) && isFollowingCall(state), startMedia);
  return activity;
}
