// Observes a page's real peer connections and microphone tracks.
import { expect, type Page } from '@playwright/test';

const PROBE_SCRIPT = `{
  window.microphoneTracks = [];
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      peerConnections.push(this);
    }
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    microphoneTracks.push(...stream.getTracks());
    return stream;
  };
  window.listOpenConnections = () => peerConnections.filter(({ signalingState }) => signalingState !== 'closed');
  window.readStats = (statsType) => Promise.all(listOpenConnections().map(async (connection) =>
    [...(await connection.getStats()).values()].find(({ type }) => type === statsType) ?? {}));
  undefined;
}`;

export const POLL_OPTIONS = { intervals: [100], timeout: 20_000 };

/** Lasts until the page navigates. */
export const installWebRtcProbe = (page: Page) => page.evaluate(PROBE_SCRIPT);

/** One entry for each open connection. */
export const readStats = (page: Page, type: string) => page.evaluate<Record<string, number>[]>(`readStats('${type}')`);

export const listMicrophoneStates = (page: Page) => page.evaluate('microphoneTracks.map((track) => track.readyState)');

/** The energy of the next second of audio from each peer. Chromium's fake microphone beeps twice a second. */
async function measureAudioEnergies(page: Page) {
  const initialStats = await readStats(page, 'inbound-rtp');
  // The measurement window, not a wait for a condition: the callers poll.
  await page.waitForTimeout(1_000);
  return (await readStats(page, 'inbound-rtp')).map(
    ({ id, totalAudioEnergy }) => totalAudioEnergy - initialStats.find((stats) => stats.id === id)?.totalAudioEnergy,
  );
}

async function expectAudioLevels(page: Page, expectedLevels: string[]) {
  const classifyEnergy = (energy: number) => (energy > 0.01 ? 'audio' : energy < 1e-6 ? 'silence' : energy);
  const measureLevels = async () => (await measureAudioEnergies(page)).map(classifyEnergy);
  await expect.poll(measureLevels, POLL_OPTIONS).toEqual(expectedLevels);
}

/** `page` has exactly `peerCount` connections, and plays audio from each. */
export const expectAudio = (page: Page, peerCount = 1) => expectAudioLevels(page, Array(peerCount).fill('audio'));
export const expectSilence = (page: Page) => expectAudioLevels(page, ['silence']);
export const expectMutualAudio = (pages: Page[]) =>
  Promise.all(pages.map((page) => expectAudio(page, pages.length - 1)));
