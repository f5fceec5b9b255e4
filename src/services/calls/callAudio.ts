// Call audio on phones: react-native-webrtc carries it, and InCallManager has the audio mode, focus, route and proximity sensor.
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  RTCPeerConnection as NativePeerConnection,
  type MediaStream as NativeMediaStream,
} from 'react-native-webrtc';
import { LOUDSPEAKER_OUTPUT_ID } from '../../domain/call/localCall';
import { AppError } from '../../domain/common/errors';
import type { CallAudio, WebRtcPlatform } from '../../types/calls';
import { playPhoneTone } from './phoneTones';
import { openWebRtcMedia } from './webRtcMedia';

/** Android 12. */
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

// The library implements the part of the DOM interfaces that webRtcMedia uses, under its own types.
const PHONE_PLATFORM: WebRtcPlatform = {
  async openMicrophone() {
    const { granted, status } = await requestRecordingPermissionsAsync();
    if (!granted) throw new AppError('calls.errors.microphoneDenied', `The recording permission is ${status}`);
    // InCallManager checks it once, at the start. Without it, the call proceeds without Bluetooth headsets.
    if (Platform.OS === 'android' && Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    // react-native-webrtc enables echo cancellation, noise suppression and gain control by default.
    const microphone = await mediaDevices.getUserMedia({ audio: true }).catch((error: unknown) => {
      throw new AppError('calls.errors.microphoneUnavailable', `getUserMedia failed: ${String(error)}`);
    });
    return microphone as unknown as MediaStream;
  },
  closeMicrophone(microphone) {
    microphone.getAudioTracks().forEach((track) => track.stop());
    (microphone as unknown as NativeMediaStream).release();
  },
  createConnection: ({ iceServers, iceTransportPolicy, bundlePolicy }) =>
    new NativePeerConnection({ iceServers, iceTransportPolicy, bundlePolicy }) as unknown as RTCPeerConnection,
  async selectOutput(outputId) {
    const isLoudspeaker = outputId === LOUDSPEAKER_OUTPUT_ID;
    // `false` would force Android's earpiece over a headset. `null`, which the types omit, restores automatic routing.
    InCallManager.setForceSpeakerphoneOn((isLoudspeaker || null) as boolean);
    // Only Android ignores the sensor by itself when the earpiece is not in use.
    if (Platform.OS === 'ios') InCallManager[isLoudspeaker ? 'stopProximitySensor' : 'startProximitySensor']();
  },
  startSession({ onInterruption }) {
    // Keeps Android in the communication mode on every route. expo-audio's setAudioModeAsync would leave that mode.
    InCallManager.start({ media: 'audio', auto: true });
    // A cellular call takes Android's audio focus transiently. A permanent loss, as to a music app, is never followed by a gain.
    const subscription = DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) =>
      onInterruption(eventText === 'AUDIOFOCUS_LOSS_TRANSIENT'),
    );
    return () => {
      subscription.remove();
      InCallManager.stop();
    };
  },
};

export const callAudio: CallAudio = {
  openMedia: (microphoneId) => openWebRtcMedia(PHONE_PLATFORM, microphoneId),
  playTone: playPhoneTone,
};
