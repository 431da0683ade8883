import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { useSession } from '@/state/session';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

function follow({ language }) {
  if (language === i18n.language) return;
  i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

follow(useSession.getState());
useSession.subscribe(follow);
