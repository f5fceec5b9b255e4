// The first supported language in the system's list.
import { useLocales } from 'expo-localization';
import { matchLanguage, type LanguageCode } from '../i18n/languages';

export function useSystemLanguage(): LanguageCode {
  return matchLanguage(useLocales().map(({ languageTag }) => languageTag));
}
