// The colors that distinguish users. Each has a fixed luminance, so its contrast does not depend on its hue.
import { memoize } from 'es-toolkit/function/memoize';

const AVATAR_HUE_COUNT = 36;
/** White initials reach 4.5:1 on each. */
const AVATAR_LUMINANCES = [0.17, 0.115, 0.07];
const NAME_HUE_COUNT = 9;
/** Has no common factor with `NAME_HUE_COUNT`, and leads to a distant hue. */
const NAME_HUE_STEP = 4;
/** On a dark background, a saturated light color would glare. */
const NAME_TONES = { light: { luminance: 0.065, saturation: 0.99 }, dark: { luminance: 0.69, saturation: 0.65 } };
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function hashId(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  return hash;
}

/** `hue` is a fraction of the color wheel, `luminance` is WCAG's, and `saturation` applies in linear light. */
function buildColor(hue: number, { luminance, saturation }: { luminance: number; saturation: number }): string {
  const channels = [5, 3, 1].map((phase) => {
    const sector = (phase + hue * 6) % 6;
    return 1 - saturation + saturation * (1 - Math.max(0, Math.min(sector, 4 - sector, 1))) ** 2.2;
  });
  const hueLuminance = channels.reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index]!, 0);
  const whiteShare = Math.max(0, (luminance - hueLuminance) / (1 - hueLuminance));
  const digits = channels.map((channel) => {
    const linearValue = Math.min(1, luminance / hueLuminance) * (channel + (1 - channel) * whiteShare);
    const value = linearValue <= 0.0031308 ? 12.92 * linearValue : 1.055 * linearValue ** (1 / 2.4) - 0.055;
    return Math.round(255 * value)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${digits.join('')}`;
}

const getHue = (id: string): number => (hashId(id) % AVATAR_HUE_COUNT) / AVATAR_HUE_COUNT;

export function getAvatarFill(id: string): string {
  const luminanceIndex = Math.floor(hashId(id) / AVATAR_HUE_COUNT) % AVATAR_LUMINANCES.length;
  return buildColor(getHue(id), { luminance: AVATAR_LUMINANCES[luminanceIndex]!, saturation: 0.98 });
}

/** A member gets the hue of their avatar, or the next free one, so no two share a hue until all hues are taken. */
const assignNameHues = memoize(
  (profiles: object) => {
    const usedIndexes = new Set<number>();
    const hues = new Map<string, number>();
    for (const id of Object.keys(profiles).sort()) {
      if (usedIndexes.size === NAME_HUE_COUNT) usedIndexes.clear();
      let index = Math.round(getHue(id) * NAME_HUE_COUNT) % NAME_HUE_COUNT;
      while (usedIndexes.has(index)) index = (index + NAME_HUE_STEP) % NAME_HUE_COUNT;
      usedIndexes.add(index);
      hues.set(id, index / NAME_HUE_COUNT);
    }
    return hues;
  },
  { cache: new WeakMap() as Map<object, Map<string, number>> },
);

/** `profiles` is the group's roster, by user id. */
export function getNameColor(profiles: object, userId: string, isDark: boolean): string {
  return buildColor(assignNameHues(profiles).get(userId) ?? getHue(userId), NAME_TONES[isDark ? 'dark' : 'light']);
}
