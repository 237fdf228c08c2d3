import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { JobFilter } from '../../utils/workTypes';
import { Notice } from '../Notice';

/** Says what to do about a part or a repair that is not on the list. */
export function OtherJobNote({ job }: { job: JobFilter }): ReactNode {
  const { t } = useLocale();

  if (job.partCategory === 'other') return <Notice message={t('workTypes.otherPartNote')} />;
  if (job.repairType === 'other')
    return <Notice icon="call" message={t('workTypes.otherRepairNote')} />;
  return null;
}
