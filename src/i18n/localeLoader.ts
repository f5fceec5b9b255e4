// Loads a language's strings on demand. On desktop, each language is its own chunk.
import type { i18n, TFunction } from 'i18next';
import type { LanguageCode } from './languages';

const LOCALE_IMPORTS: Record<Exclude<LanguageCode, 'en'>, () => Promise<{ default: object }>> = {
  es: () => import('./locales/es.json'),
  hi: () => import('./locales/hi.json'),
  id: () => import('./locales/id.json'),
  it: () => import('./locales/it.json'),
  ja: () => import('./locales/ja.json'),
  pt: () => import('./locales/pt.json'),
  th: () => import('./locales/th.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
  'zh-Hant': () => import('./locales/zh-Hant.json'),
};

/** Resolves to a function that translates into `language`. The active language of `translator` does not change. */
export async function loadLocale(translator: i18n, language: LanguageCode): Promise<TFunction> {
  if (language !== 'en' && !translator.hasResourceBundle(language, 'translation')) {
    translator.addResourceBundle(language, 'translation', (await LOCALE_IMPORTS[language]()).default);
  }
  return translator.getFixedT(language);
}
