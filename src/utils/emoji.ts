// Recognizes emoji in text.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Digits, © and ♥ are emoji only with a variation selector. */
const EMOJI_PATTERN = /^(\p{Emoji_Presentation}|\p{Emoji}[\ufe0f\u{1f3fb}-\u{1f3ff}])/u;
/** In UTF-16 units, with a space. */
const MAX_EMOJI_LENGTH = 16;

/** Whether `text` is from one to `maxCount` emoji and nothing else but spaces. */
export function isEmojiOnly(text: string, maxCount: number): boolean {
  if (text.length > maxCount * MAX_EMOJI_LENGTH || !EMOJI_PATTERN.test(text)) return false;
  const graphemes = [...splitGraphemes(text)].filter((grapheme) => grapheme !== ' ');
  return graphemes.length <= maxCount && graphemes.every((grapheme) => EMOJI_PATTERN.test(grapheme));
}
