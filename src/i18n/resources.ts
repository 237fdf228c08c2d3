import { account } from './messages/account';
import { ads } from './messages/ads';
import { area } from './messages/area';
import { articles } from './messages/articles';
import { bookings } from './messages/bookings';
import { calendar } from './messages/calendar';
import { catalog } from './messages/catalog';
import { common } from './messages/common';
import { shopConsole } from './messages/console';
import { coupons } from './messages/coupons';
import { home } from './messages/home';
import { inbox } from './messages/inbox';
import { legal } from './messages/legal';
import { map } from './messages/map';
import { notifications } from './messages/notifications';
import { reviews } from './messages/reviews';
import { shops } from './messages/shops';
import { signIn } from './messages/signIn';
import { validation } from './messages/validation';
import { vehicles } from './messages/vehicles';
import { workRecords } from './messages/workRecords';
import { workTypes } from './messages/workTypes';

const features = {
  account,
  ads,
  area,
  articles,
  bookings,
  calendar,
  catalog,
  common,
  console: shopConsole,
  coupons,
  home,
  inbox,
  legal,
  map,
  notifications,
  reviews,
  shops,
  signIn,
  validation,
  vehicles,
  workRecords,
  workTypes,
};

export type Messages = { [Feature in keyof typeof features]: (typeof features)[Feature]['en'] };

function collectMessages(language: 'en' | 'ja'): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(features).map(([name, messages]) => [name, messages[language]]),
  );
}

export const i18nOptions = {
  resources: {
    en: { translation: collectMessages('en') },
    ja: { translation: collectMessages('ja') },
  },
  initAsync: false,
  // Values are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
};
