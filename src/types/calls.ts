// The audio adapters of calls.
import type { CallDeparture } from '../domain/call/call';
import type { Unsubscribe } from './backend';

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface CallSignal {
  kind: 'offer' | 'answer' | 'candidate' | 'restart';
  payload: string;
}

/** Delivers each signal of one peer once, in the order sent. */
export interface SignalChannel {
  sendSignal(signal: CallSignal): void;
  /** `handler` first receives the signals that arrived earlier. */
  setSignalHandler(handler: (signal: CallSignal) => void): void;
}

/** Another participant's endpoint, to which this device keeps one connection. */
export interface CallPeer {
  endpointId: string;
  userId: string;
  deviceId: string;
  /** Whether this device creates the offers. */
  isOfferer: boolean;
}

/** `disconnected` may recover; `failed` is final. */
export type PeerConnectionState = 'connected' | 'disconnected' | 'failed';

export type CallMediaEvent =
  | { type: 'peerStateChanged'; endpointId: string; state: PeerConnectionState }
  | { type: 'peerDeparted'; endpointId: string; departure: CallDeparture }
  /** The selected microphone is unavailable, and the system's default is in use. */
  | { type: 'microphoneReset' }
  | { type: 'microphoneLost' }
  | { type: 'appClosing' };

export interface AudioActivity {
  isLocalUserSpeaking: boolean;
  speakingUserIds: string[];
  /** The peers whose connection loses or delays audio. */
  weakUserIds: string[];
  /** Another app has the audio focus, so nothing is sent or played. */
  isInterrupted: boolean;
}

export interface CallMediaConfiguration {
  peers: CallPeer[];
  /** `null` until the server has admitted this device. No address is gathered before that. */
  iceServers: IceServer[] | null;
  microphoneId: string;
}

export interface CallMediaOptions {
  getConfiguration(): CallMediaConfiguration;
  subscribeToConfiguration(listener: () => void): Unsubscribe;
  subscribeToNetworkChange(listener: () => void): Unsubscribe;
  openChannel(peer: CallPeer): SignalChannel;
  /** With a TURN server, only a contact receives this device's addresses. */
  isContact(userId: string): boolean;
  onEvent(event: CallMediaEvent): void;
  onActivity(activity: Partial<AudioActivity>): void;
}

export interface CallMedia {
  /** Follows the configuration until `end`. */
  start(options: CallMediaOptions): void;
  mute(isMuted: boolean): void;
  /** `outputId` is `DEFAULT_DEVICE_ID`, `LOUDSPEAKER_OUTPUT_ID` on a phone, or an output's `deviceId` on desktop. */
  speaker(outputId: string): Promise<void>;
  /** Releases the microphone, also when `start` was never called, and sends `departure` to the peers. */
  end(departure?: CallDeparture): void;
}

export type CallTone = 'ringtone' | 'ringback';

export interface CallAudio {
  /** Requests the permission and opens the microphone, or else the default one. Rejects with an `AppError`. */
  openMedia(microphoneId: string): Promise<CallMedia>;
  /** Loops `tone` until the returned function is called. */
  playTone(tone: CallTone): () => void;
}

export interface CallAdapters {
  loadCallAudio(): Promise<CallAudio>;
}

/** What differs between react-native-webrtc and a browser. */
export interface WebRtcPlatform {
  /** Rejects with an `AppError`. */
  openMicrophone(microphoneId: string): Promise<MediaStream>;
  closeMicrophone(microphone: MediaStream): void;
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  /** Returns a function that stops the playback. Absent where a connection plays its tracks itself. */
  playTrack?(track: MediaStreamTrack): () => void;
  selectOutput(outputId: string): Promise<void>;
  /** Called once the microphone is open. Returns a function that ends the system's audio session. */
  startSession(listeners: { onInterruption(isInterrupted: boolean): void; onAppClosing(): void }): () => void;
}
