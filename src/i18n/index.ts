import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setLocale } from 'yup';

import en from './en.json';
import es from './es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// The phone's language applies until a user signs in.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: getLocales()[0].languageCode === 'es' ? 'es' : 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

setLocale({
  mixed: {
    required: () => i18n.t('validation.required'),
    notNull: () => i18n.t('validation.required'),
  },
  string: {
    email: () => i18n.t('validation.email'),
    min: ({ min }) => i18n.t('validation.minLength', { limit: min }),
    max: ({ max }) => i18n.t('validation.maxLength', { limit: max }),
  },
  array: { min: () => i18n.t('validation.chooseOne') },
});
