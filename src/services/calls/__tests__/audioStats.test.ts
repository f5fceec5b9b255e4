import { analyzeSamples } from '../audioStats';

/** Three samples, half a second apart. */
const buildSamples = ({ energy = 0, receivedCount = 25, lostCount = 0, remote }) =>
  [1, 2, 3].map((index) => ({
    remote,
    inbound: {
      totalSamplesDuration: index / 2,
      totalAudioEnergy: index * energy,
      packetsReceived: index * receivedCount,
      packetsLost: index * lostCount,
    },
  }));

test.each([
  ['speech', { energy: 0.005 }, { isPeerSpeaking: true, isLocalSpeaking: false, isWeak: false }],
  ['background noise', { energy: 0.000_005 }, { isPeerSpeaking: false }],
  ['slight loss', { lostCount: 1 }, { isWeak: false }],
  ['heavy loss', { lostCount: 5 }, { isWeak: true }],
  ['a stall', { receivedCount: 0 }, { isWeak: true }],
  ['loss of sent audio', { remote: { fractionLost: 0.2 } }, { isWeak: true }],
  ['delay', { remote: { roundTripTime: 0.9 } }, { isWeak: true }],
])('recognizes %s', (_, options, expectedResult) => {
  expect(analyzeSamples(buildSamples(options))).toMatchObject(expectedResult);
});

test('a connection without samples is silent and not weak', () => {
  expect(analyzeSamples([])).toEqual({ isPeerSpeaking: false, isLocalSpeaking: false, isWeak: false });
});
