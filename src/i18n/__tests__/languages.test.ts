import appConfig from '../../../app.config';
import { LANGUAGE_CODES, matchLanguage } from '../languages';
import { loadLocale } from '../localeLoader';
import spanish from '../locales/es/strings';
import { createTranslator } from '../translator';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-PT'], 'pt'],
  [['in-ID'], 'id'],
  [['th_TH'], 'th'],
  [['de-DE', 'ja-JP', 'en-US'], 'ja'],
  [['de-DE', 'constructor', ''], 'en'],
  [[], 'en'],
])('matches %j to %s', (languageTags, expectedLanguage) => {
  expect(matchLanguage(languageTags)).toBe(expectedLanguage);
});

test('loads only the requested locale, and falls back to English for a missing string', async () => {
  const translator = createTranslator();
  const t = await loadLocale(translator, 'zh-Hant');
  expect(Object.keys(translator.store.data)).toEqual(['en', 'zh-Hant']);
  expect(t('settings.language.title')).toBe('語言');
  delete translator.getResourceBundle('zh-Hant', 'translation').settings.language.title;
  expect(t('settings.language.title')).toBe('Language');
});

test('passes every language’s permission prompts to the iOS build', () => {
  expect(['en', ...Object.keys(appConfig.locales)].sort()).toEqual([...LANGUAGE_CODES].sort());
  expect(appConfig.locales.es.ios).toMatchObject(spanish.settings.permissionPrompts);
});
