import type { TFunction } from 'i18next';

import type { JobFilter } from '../../utils/workTypes';

/** Returns the label of the most specific part of `job`. */
export function formatJobFilter(job: JobFilter, t: TFunction): string {
  const category = job.partCategory ?? job.repairType;
  if (category && category !== 'other') return t(`workTypes.categories.${category}`);
  return job.purpose ? t(`workTypes.purposes.${job.purpose}`) : t('shops.anyPurpose');
}
