import { LANGUAGE_CODES } from '../../../i18n/languages';
import { loadEmojiCatalog } from '../../../services/emoji/catalogLoader';
import { isEmojiOnly } from '../../../utils/emoji';
import { applySkinTone, createEmojiCatalog, SKIN_TONES } from '../emojiCatalog';

const DOG_QUERIES = {
  en: 'dog',
  es: 'perro',
  hi: 'कुत्ता',
  id: 'anjing',
  it: 'cane',
  ja: 'イヌ',
  pt: 'cachorro',
  th: 'สุนัข',
  'zh-Hans': '狗',
  'zh-Hant': '狗',
};

test.each(LANGUAGE_CODES)('a search in language %s ranks the named emoji first', async (language) => {
  const { searchEntries } = await loadEmojiCatalog(language);
  expect(['🐕', '🐶']).toContain(searchEntries(DOG_QUERIES[language])[0].emoji);
});

test('a search ignores accents and word order, and finds flags and English names', async () => {
  const { searchEntries } = await loadEmojiCatalog('es');
  expect(
    ['rojo corazon', 'espana', 'thumbs up'].map((query) => searchEntries(query).map(({ emoji }) => emoji)),
  ).toEqual([expect.arrayContaining(['❤️']), expect.arrayContaining(['🇪🇸']), ['👍']]);
});

test('every emoji in every skin tone is a valid sequence, and is shown large when alone', () => {
  const emojis = createEmojiCatalog().entries.flatMap((entry) => SKIN_TONES.map((tone) => applySkinTone(entry, tone)));
  const pattern = new RegExp('^\\p{RGI_Emoji}$', 'v');
  expect(emojis).toEqual(expect.arrayContaining(['👍🏽', '☝🏿', '🧑🏻‍🤝‍🧑🏻']));
  expect([...new Set(emojis)].filter((emoji) => !pattern.test(emoji) || !isEmojiOnly(emoji, 1))).toEqual([]);
});

test.each([
  ['👍 🎉🇮🇹', true],
  ['👍👍👍👍', false],
  ['👍 ok', false],
  ['123', false],
  ['©', false],
])('%j is at most three emoji: %s', (text, expectedResult) => {
  expect(isEmojiOnly(text, 3)).toBe(expectedResult);
});
