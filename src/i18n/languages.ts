// The interface languages, and the choice of one from the system's list.

/** Each name is written in its own language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  id: 'Bahasa Indonesia',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  hi: 'हिन्दी',
  th: 'ไทย',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export type LanguageCode = keyof typeof LANGUAGE_NAMES;
export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES) as LanguageCode[];

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function toLanguageCode(languageTag: string): LanguageCode | undefined {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  // Android reports Indonesian by its withdrawn ISO 639 code.
  if (language === 'in') return 'id';
  if (language !== 'zh') return LANGUAGE_CODES.find((code) => code === language);
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}

/** The first supported language among the BCP 47 `languageTags`, otherwise English. Hermes has no `Intl.Locale`. */
export function matchLanguage(languageTags: readonly string[]): LanguageCode {
  return languageTags.map(toLanguageCode).find(Boolean) ?? 'en';
}
