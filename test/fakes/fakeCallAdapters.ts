// Call audio in memory. Its CallMedia connects to each peer after a delay; `reportState('failed')` makes it fail.
import { AppError } from '../../src/domain/common/errors';
import type { CallAudio, PeerConnectionState } from '../../src/types/calls';

/** Indexed by the payload of an offer or an answer, so that a departure reaches its peer without the server. */
const departureReceivers = [];

function createFakeCallMedia(connectDelayMs: number) {
  const connections = new Map();

  function connectPeer(peer) {
    const { endpointId, isOfferer } = peer;
    const { onEvent, openChannel } = media.options;
    const channel = openChannel(peer);
    const payload = String(departureReceivers.length);
    departureReceivers.push((departure) => media.isOpen && onEvent({ type: 'peerDeparted', endpointId, departure }));
    connections.set(endpointId, {});
    if (isOfferer) channel.sendSignal({ kind: 'offer', payload });
    channel.setSignalHandler((signal) => {
      if (signal.kind === 'offer') channel.sendSignal({ kind: 'answer', payload });
      connections.set(endpointId, {
        sendDeparture: departureReceivers[signal.payload],
        timer: setTimeout(() => onEvent({ type: 'peerStateChanged', endpointId, state: 'connected' }), connectDelayMs),
      });
    });
  }

  const media = {
    options: undefined,
    isOpen: true,
    isMuted: false,
    outputId: 'default',
    listPeers: () => media.options.getConfiguration().peers,
    reportState: (state: PeerConnectionState) =>
      media
        .listPeers()
        .forEach(({ endpointId }) => media.options.onEvent({ type: 'peerStateChanged', endpointId, state })),
    start(options) {
      media.options = options;
      const connectPeers = () =>
        media.listPeers().forEach((peer) => media.isOpen && !connections.has(peer.endpointId) && connectPeer(peer));
      options.subscribeToConfiguration(connectPeers);
      connectPeers();
    },
    mute: (isMuted) => void (media.isMuted = isMuted),
    speaker: async (outputId) => void (media.outputId = outputId),
    end(departure) {
      media.isOpen = false;
      for (const { timer, sendDeparture } of connections.values()) {
        clearTimeout(timer);
        if (departure) sendDeparture?.(departure);
      }
    },
    /** As when the process is killed: the peers receive no signal. */
    dropConnections: () => connections.forEach((connection) => delete connection.sendDeparture),
  };
  return media;
}

export function createFakeCallAdapters() {
  const callAudio = {
    isMicrophoneGranted: true,
    connectDelayMs: 10,
    openedMedia: [],
    playingTones: new Set(),
    async openMedia() {
      if (!callAudio.isMicrophoneGranted) {
        throw new AppError('calls.errors.microphoneDenied', 'isMicrophoneGranted is false');
      }
      callAudio.openedMedia.push(createFakeCallMedia(callAudio.connectDelayMs));
      return callAudio.openedMedia.at(-1);
    },
    playTone(tone) {
      callAudio.playingTones.add(tone);
      return () => callAudio.playingTones.delete(tone);
    },
  };
  return { callAudio, loadCallAudio: async (): Promise<CallAudio> => callAudio };
}
