import fc from 'fast-check';
import { BACKGROUND_NAMES } from '../../domain/account/appearance';
import { getAvatarFill, getNameColor } from '../identityColors';

jest.mock('react-native', () => ({
  StyleSheet: { create: (styles) => styles },
  Platform: { select: (options) => options.default },
}));
const { buildPalette } = jest.requireActual('../designTokens');

function parseColor(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((digits) => parseInt(digits, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

/** WCAG 2 relative luminance of `layers`, composited from the bottom. */
function computeLuminance(...layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) => below.map((channel, index) => channel + (above[index] - channel) * above[3]))
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const USER_IDS = fc.sample(fc.uuid(), { numRuns: 300, unbiased: true });
const ROSTER = Object.fromEntries(USER_IDS.slice(0, 9).map((id) => [id, {}]));
const listNameColors = (isDark) => Object.keys(ROSTER).map((id) => getNameColor(ROSTER, id, isDark));

const cases = BACKGROUND_NAMES.flatMap((name) => ['light', 'dark'].map((scheme) => [name, scheme]));

test.each(cases)('text reaches 4.5:1 on the %s background in the %s scheme', (name, scheme) => {
  const palette = buildPalette(name, scheme === 'dark');
  const { selectedFill, bannerFill, inputFill, outgoingFill, hoverFill } = palette;
  const { inverse, ...tones } = palette.text;
  const failures = [];
  for (const surface of [...palette.background, palette.overlay]) {
    for (const fill of [surface, selectedFill, bannerFill, inputFill, outgoingFill, hoverFill]) {
      for (const tone of [...Object.values(tones), ...listNameColors(palette.isDark)]) {
        const ratio = (computeLuminance(tone) + 0.05) / (computeLuminance(surface, fill) + 0.05);
        const contrast = Math.max(ratio, 1 / ratio);
        if (contrast < 4.5) failures.push({ surface, fill, tone, contrast });
      }
    }
  }
  expect(failures).toEqual([]);
});

test('people get many colors, and white text reaches 4.5:1 on avatars and incoming bubbles', () => {
  const avatarFills = [...new Set(USER_IDS.map(getAvatarFill))];
  const fills = [...avatarFills, ...[false, true].flatMap((isDark) => buildPalette('sky', isDark).incomingFill)];
  expect(fills.filter((fill) => 1.05 / (computeLuminance(fill) + 0.05) < 4.5)).toEqual([]);
  expect(avatarFills.length).toBeGreaterThan(80);
  expect(new Set(listNameColors(false)).size).toBe(9);
});
