import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../services/generated';
import { i18nOptions, type Messages } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

function getDeviceLanguage(): Language {
  const supportedLocale = getLocales().find(
    ({ languageCode }) => languageCode === 'ja' || languageCode === 'en',
  );
  return supportedLocale?.languageCode === 'ja' ? 'ja' : 'en';
}

export const i18n = createInstance().use(initReactI18next);
void i18n.init({ ...i18nOptions, lng: getDeviceLanguage() });

export function applyLanguageSetting(setting: Language | 'system'): void {
  const language = setting === 'system' ? getDeviceLanguage() : setting;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
