import { BACKGROUND_NAMES } from '../../domain/account/appearance';

jest.mock('react-native', () => ({ Platform: { select: (options) => options.default } }));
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

const cases = BACKGROUND_NAMES.flatMap((name) => ['light', 'dark'].map((scheme) => [name, scheme]));

test.each(cases)('text reaches 4.5:1 on the %s background in the %s scheme', (name, scheme) => {
  const palette = buildPalette(name, scheme === 'dark');
  const { selectedFill, bannerFill, inputFill, outgoingFill, hoverFill } = palette;
  const { inverse, ...tones } = palette.text;
  const failures = [];
  for (const surface of [...palette.background, palette.overlay]) {
    for (const fill of [surface, selectedFill, bannerFill, inputFill, outgoingFill, hoverFill]) {
      for (const tone of Object.values(tones)) {
        const ratio = (computeLuminance(tone) + 0.05) / (computeLuminance(surface, fill) + 0.05);
        const contrast = Math.max(ratio, 1 / ratio);
        if (contrast < 4.5) failures.push({ surface, fill, tone, contrast });
      }
    }
  }
  expect(failures).toEqual([]);
});
