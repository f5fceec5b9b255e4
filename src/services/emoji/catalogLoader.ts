// Loads the emoji names and keywords of a language. On desktop, each language has its own chunks.
import { once } from 'es-toolkit/function/once';
import { createEmojiCatalog, type EmojiCatalog, type EmojiNames } from '../../domain/emoji/emojiCatalog';
import type { LanguageCode } from '../../i18n/languages';

type NameImports = [Promise<{ annotations: Pick<EmojiNames, 'annotations'> }>, Promise<Pick<EmojiNames, 'countries'>>];

const NAME_IMPORTS: Record<LanguageCode, () => NameImports> = {
  en: () => [
    import('cldr-annotations-full/annotations/en/annotations.json'),
    import('i18n-iso-countries/langs/en.json'),
  ],
  es: () => [
    import('cldr-annotations-full/annotations/es/annotations.json'),
    import('i18n-iso-countries/langs/es.json'),
  ],
  hi: () => [
    import('cldr-annotations-full/annotations/hi/annotations.json'),
    import('i18n-iso-countries/langs/hi.json'),
  ],
  id: () => [
    import('cldr-annotations-full/annotations/id/annotations.json'),
    import('i18n-iso-countries/langs/id.json'),
  ],
  it: () => [
    import('cldr-annotations-full/annotations/it/annotations.json'),
    import('i18n-iso-countries/langs/it.json'),
  ],
  ja: () => [
    import('cldr-annotations-full/annotations/ja/annotations.json'),
    import('i18n-iso-countries/langs/ja.json'),
  ],
  pt: () => [
    import('cldr-annotations-full/annotations/pt/annotations.json'),
    import('i18n-iso-countries/langs/pt.json'),
  ],
  th: () => [
    import('cldr-annotations-full/annotations/th/annotations.json'),
    import('i18n-iso-countries/langs/th.json'),
  ],
  'zh-Hans': () => [
    import('cldr-annotations-full/annotations/zh/annotations.json'),
    import('i18n-iso-countries/langs/zh.json'),
  ],
  'zh-Hant': () => [
    import('cldr-annotations-full/annotations/zh-Hant/annotations.json'),
    import('i18n-iso-countries/langs/zh.json'),
  ],
};

/** A catalog is immutable and has nothing of an account. */
const catalogs = new Map<LanguageCode, EmojiCatalog>();
const getEnglishNameCatalog = once(() => createEmojiCatalog());

/** Until `loadEmojiCatalog` has resolved, the result has the same emoji with English names. */
export function getEmojiCatalog(language: LanguageCode): EmojiCatalog {
  return catalogs.get(language) ?? getEnglishNameCatalog();
}

export async function loadEmojiCatalog(language: LanguageCode): Promise<EmojiCatalog> {
  if (!catalogs.has(language)) {
    const [{ annotations }, { countries }] = await Promise.all(NAME_IMPORTS[language]());
    catalogs.set(language, createEmojiCatalog({ annotations: annotations.annotations, countries }));
  }
  return getEmojiCatalog(language);
}
