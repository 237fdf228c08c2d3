import { i18n } from '../i18n';
import { formatYearWithEra } from './eraYear';

test.each([
  [2020, 'en', '2020 (Reiwa 2)'],
  [2019, 'ja', '2019年（令和元年）'],
  [2018, 'ja', '2018年（平成30年）'],
  [1989, 'en', '1989 (Heisei 1)'],
  [1988, 'en', '1988 (Showa 63)'],
  [1925, 'en', '1925'],
])('%i in %s is %s', (year, language, expected) => {
  expect(formatYearWithEra(year, i18n.getFixedT(language))).toBe(expected);
});
