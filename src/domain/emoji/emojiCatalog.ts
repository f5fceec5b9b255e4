// The emoji that the picker offers, with their names and keywords in one language.
import emojiGroups from 'unicode-emoji-json/data-by-group.json';
import { hasAllTerms, parseSearchTerms } from '../../utils/searchTerms';
import { foldSearchText } from '../../utils/text';

/** Many systems in use have no glyphs for later versions. */
const MAX_EMOJI_VERSION = 15;
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
export const SKIN_TONES = ['', '🏻', '🏼', '🏽', '🏾', '🏿'];
/** In the order of Unicode's groups. */
export const EMOJI_CATEGORIES = [
  'smileys',
  'people',
  'nature',
  'food',
  'travel',
  'activities',
  'objects',
  'symbols',
  'flags',
] as const;
export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number];

export interface EmojiNames {
  /** CLDR's keywords and names, by emoji without variation selectors. */
  annotations: Record<string, { default?: string[]; tts?: string[] }>;
  /** By ISO 3166 code. */
  countries: Record<string, string | string[]>;
}

export interface EmojiEntry {
  emoji: string;
  category: EmojiCategory;
  name: string;
  keywords: string[];
  hasSkinTones: boolean;
}

export interface EmojiCatalog {
  entries: EmojiEntry[];
  /** Ignores the skin tone. */
  findEntry(emoji: string): EmojiEntry | undefined;
  /** Best match first. */
  searchEntries(query: string): EmojiEntry[];
}

const removeModifiers = (emoji: string): string => emoji.replace(/[\ufe0f\u{1f3fb}-\u{1f3ff}]/gu, '');

function getCountryCode(flag: string): string {
  return String.fromCharCode(...Array.from(flag, (indicator) => indicator.codePointAt(0)! - REGIONAL_INDICATOR_OFFSET));
}

export function applySkinTone({ emoji, hasSkinTones }: EmojiEntry, skinTone: string): string {
  if (!hasSkinTones || skinTone === '') return emoji;
  // Each person in a sequence takes the tone, but the handshake between two does not.
  return emoji.replace(/(?!🤝\u200d)(\p{Emoji_Modifier_Base})\ufe0f?/gu, `$1${skinTone}`);
}

/** Without `names`, the catalog has Unicode's English names. */
export function createEmojiCatalog(names?: EmojiNames): EmojiCatalog {
  const entries = EMOJI_CATEGORIES.flatMap((category, groupIndex) =>
    emojiGroups[groupIndex]!.emojis.filter(({ emoji_version: version }) => Number(version) <= MAX_EMOJI_VERSION).map(
      ({ emoji, name, skin_tone_support: hasSkinTones }): EmojiEntry => {
        const annotation = names?.annotations[removeModifiers(emoji)];
        const localNames =
          annotation?.tts ?? [(category === 'flags' && names?.countries[getCountryCode(emoji)]) || []].flat();
        const keywords = [...localNames, ...(annotation?.default ?? []), name];
        return { emoji, category, hasSkinTones, name: localNames[0] ?? name, keywords };
      },
    ),
  );
  const entriesByEmoji = new Map(entries.map((entry) => [removeModifiers(entry.emoji), entry]));
  let foldedTexts: string[] | undefined;

  return {
    entries,
    findEntry: (emoji) => entriesByEmoji.get(removeModifiers(emoji)),
    searchEntries(query) {
      const terms = parseSearchTerms(query);
      const phrase = terms.join(' ');
      const texts = (foldedTexts ??= entries.map(({ keywords }) => foldSearchText(`\n${keywords.join('\n')}\n`)));
      // The whole name, a whole keyword, the start of a keyword, then the rest.
      const getScore = (text: string): number =>
        [text.startsWith(`\n${phrase}\n`), text.includes(`\n${phrase}\n`), text.includes(`\n${phrase}`)].filter(Boolean)
          .length;
      return texts
        .flatMap((text, index) => (hasAllTerms(text, terms) ? { entry: entries[index]!, score: getScore(text) } : []))
        .sort((left, right) => right.score - left.score)
        .map(({ entry }) => entry);
    },
  };
}
