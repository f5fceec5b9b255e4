// The i18next instance of the app and the functions.
import { createInstance, type i18n, type TFunction } from 'i18next';
import { AppError } from '../domain/common/errors';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Translations are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}

export function getErrorText(error: unknown, t: TFunction): string {
  return t(error instanceof AppError ? error.reason : 'common.errors.unexpected');
}
