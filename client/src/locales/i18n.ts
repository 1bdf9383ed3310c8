import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * `languageTag` is a BCP 47 tag such as es-MX. A language without a translation gets English strings and
 * keeps its own number and time formats.
 */
export function createI18n(languageTag: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // Strings go to native text views and notifications, never to HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
