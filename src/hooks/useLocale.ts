import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { CarName, Language } from '../services/generated';
import { type DateStyle, formatJapanTime } from '../utils/japanTime';

export interface Locale {
  t: TFunction;
  language: Language;
  formatDate(value: Date | string, style: DateStyle): string;
  formatCarName(car: CarName): string;
}

/** Returns the translator and the formatters of the current language. */
export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ja' ? 'ja' : 'en';

  return {
    t,
    language,
    formatDate: (value, style) => formatJapanTime(value, style, language),
    formatCarName: (car) =>
      (language === 'ja' ? `${car.makeJa} ${car.modelJa}` : `${car.make} ${car.model}`).trim(),
  };
}
