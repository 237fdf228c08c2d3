import type { TFunction } from 'i18next';

/** Newest first. A year in which the era changed takes the new era's name. */
const ERAS = [
  { name: 'reiwa', firstYear: 2019 },
  { name: 'heisei', firstYear: 1989 },
  { name: 'showa', firstYear: 1926 },
] as const;

/** Returns for example "2020 (Reiwa 2)". Inspection certificates print only the era year. */
export function formatYearWithEra(year: number, t: TFunction): string {
  const era = ERAS.find(({ firstYear }) => year >= firstYear);
  if (!era) return String(year);
  return t(year === era.firstYear ? 'calendar.firstEraYear' : 'calendar.eraYear', {
    year,
    era: t(`calendar.eras.${era.name}`),
    eraYear: year - era.firstYear + 1,
  });
}
