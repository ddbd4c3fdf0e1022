import 'intl-pluralrules';

import {createInstance} from 'i18next';

import {en} from '@/translations/en';
import {ja} from '@/translations/ja';

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {en: {translation: en}, ja: {translation: ja}},
  // Strings go into native text, never into markup.
  interpolation: {escapeValue: false},
});
