// Loads a language's strings on demand. On desktop, each language is its own chunk.
import type { i18n, TFunction } from 'i18next';
import type { LanguageCode } from './languages';

const LOCALE_IMPORTS: Record<Exclude<LanguageCode, 'en'>, () => Promise<{ default: object }>> = {
  es: () => import('./locales/es/strings'),
  hi: () => import('./locales/hi/strings'),
  id: () => import('./locales/id/strings'),
  it: () => import('./locales/it/strings'),
  ja: () => import('./locales/ja/strings'),
  pt: () => import('./locales/pt/strings'),
  th: () => import('./locales/th/strings'),
  'zh-Hans': () => import('./locales/zh-Hans/strings'),
  'zh-Hant': () => import('./locales/zh-Hant/strings'),
};

/** Resolves to a function that translates into `language`. The active language of `translator` does not change. */
export async function loadLocale(translator: i18n, language: LanguageCode): Promise<TFunction> {
  if (language !== 'en' && !translator.hasResourceBundle(language, 'translation')) {
    translator.addResourceBundle(language, 'translation', (await LOCALE_IMPORTS[language]()).default);
  }
  return translator.getFixedT(language);
}
