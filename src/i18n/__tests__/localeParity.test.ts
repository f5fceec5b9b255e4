// Every locale has the keys, placeholders and plural forms that English and its own grammar require.
import { flattenObject, pickBy } from 'es-toolkit/object';
import { english } from '../english';
import { LANGUAGE_CODES } from '../languages';
import { loadLocale } from '../localeLoader';
import { createTranslator } from '../translator';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const flattenStrings = (locale) => pickBy(flattenObject(locale), (value) => typeof value === 'string');
const englishStrings = flattenStrings(english);
const listPlaceholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

/** Maps each key that `language` needs to its English source. */
function getSourceStrings(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(englishStrings).flatMap(([key, text]) => {
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
    if (baseKey === key) return [[key, text]];
    return pluralCategories
      .map((category) => `${baseKey}_${category}`)
      .map((pluralKey) => [pluralKey, englishStrings[pluralKey] ?? englishStrings[`${baseKey}_other`]]);
  });
  return Object.fromEntries(entries);
}

describe.each(LANGUAGE_CODES)('locale %s', (language) => {
  const sourceStrings = getSourceStrings(language);
  let strings;
  beforeAll(async () => {
    const translator = createTranslator();
    await loadLocale(translator, language);
    strings = flattenStrings(translator.getResourceBundle(language, 'translation'));
  });

  test('has every key and plural form', () => {
    expect(Object.keys(sourceStrings).filter((key) => !strings[key])).toEqual([]);
  });

  test('has no key or plural form beyond those', () => {
    expect(Object.keys(strings).filter((key) => !(key in sourceStrings))).toEqual([]);
  });

  test('keeps every placeholder and its format', () => {
    const keys = Object.keys(strings).filter((key) => key in sourceStrings);
    const mapPlaceholders = (source) => Object.fromEntries(keys.map((key) => [key, listPlaceholders(source[key])]));
    expect(mapPlaceholders(strings)).toEqual(mapPlaceholders(sourceStrings));
  });
});
