// Derives who is speaking, and whose connection is weak, from WebRTC statistics.

/** The root mean square level, where 1 is full scale. Suppressed background noise stays below it. */
const MIN_SPEECH_LEVEL = 0.01;
const MAX_LOSS_RATIO = 0.08;
const MAX_ROUND_TRIP_SEC = 0.6;
const SPEECH_SAMPLE_COUNT = 3;
/** How many samples `analyzeSamples` uses. */
export const SAMPLE_WINDOW_SIZE = 8;

interface StatsEntry {
  type: string;
  totalAudioEnergy?: number;
  totalSamplesDuration?: number;
  packetsReceived?: number;
  packetsLost?: number;
  roundTripTime?: number;
  fractionLost?: number;
}

/** `remote` is the peer's report on what this device sends. */
export type AudioSample = Partial<Record<'inbound' | 'source' | 'remote', StatsEntry>>;

export function toAudioSample(report: RTCStatsReport): AudioSample {
  const entries = [...report.values()] as StatsEntry[];
  const findEntry = (type: string): StatsEntry | undefined => entries.find((entry) => entry.type === type);
  return {
    inbound: findEntry('inbound-rtp'),
    source: findEntry('media-source'),
    remote: findEntry('remote-inbound-rtp'),
  };
}

function getIncrease(
  samples: AudioSample[],
  name: keyof AudioSample,
  field: Exclude<keyof StatsEntry, 'type'>,
): number {
  return (samples.at(-1)?.[name]?.[field] ?? 0) - (samples[0]?.[name]?.[field] ?? 0);
}

function hasSpeech(samples: AudioSample[], name: keyof AudioSample): boolean {
  const durationSec = getIncrease(samples, name, 'totalSamplesDuration');
  return getIncrease(samples, name, 'totalAudioEnergy') > MIN_SPEECH_LEVEL ** 2 * durationSec;
}

/** `samples` are of one connection, oldest first. */
export function analyzeSamples(
  samples: AudioSample[],
): Record<'isPeerSpeaking' | 'isLocalSpeaking' | 'isWeak', boolean> {
  const recentSamples = samples.slice(-SPEECH_SAMPLE_COUNT);
  const lostCount = getIncrease(samples, 'inbound', 'packetsLost');
  const { roundTripTime = 0, fractionLost = 0 } = samples.at(-1)?.remote ?? {};
  // A muted peer still sends packets, and lost ones are counted only when a later one arrives.
  const isStalled =
    recentSamples.length === SPEECH_SAMPLE_COUNT && getIncrease(recentSamples, 'inbound', 'packetsReceived') === 0;
  const isLossy = lostCount > MAX_LOSS_RATIO * (lostCount + getIncrease(samples, 'inbound', 'packetsReceived'));
  return {
    isPeerSpeaking: hasSpeech(recentSamples, 'inbound'),
    isLocalSpeaking: hasSpeech(recentSamples, 'source'),
    isWeak: isStalled || isLossy || fractionLost > MAX_LOSS_RATIO || roundTripTime > MAX_ROUND_TRIP_SEC,
  };
}
