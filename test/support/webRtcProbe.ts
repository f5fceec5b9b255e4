// Observes a page's real peer connections and microphone tracks.
import type { Page } from '@playwright/test';

const PROBE_SCRIPT = `{
  window.microphoneTracks = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peerConnection = this;
    }
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    microphoneTracks.push(...stream.getTracks());
    return stream;
  };
  window.readInboundAudio = async () => {
    const stats = window.peerConnection?.connectionState === 'connected' ? await peerConnection.getStats() : [];
    return [...stats.values()].find(({ type }) => type === 'inbound-rtp') ?? { packetsReceived: 0, totalAudioEnergy: 0 };
  };
  undefined;
}`;

/** Lasts until the page navigates. */
export const installWebRtcProbe = (page: Page) => page.evaluate(PROBE_SCRIPT);

export const readInboundAudio = (page: Page) =>
  page.evaluate<{ packetsReceived: number; totalAudioEnergy: number; totalSamplesDuration: number }>(
    'readInboundAudio()',
  );

export const listMicrophoneStates = (page: Page) => page.evaluate('microphoneTracks.map((track) => track.readyState)');
