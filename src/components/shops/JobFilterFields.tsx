import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import {
  ALL_PART_CATEGORIES,
  ALL_PURPOSES,
  ALL_REPAIR_TYPES,
  type JobFilter,
} from '../../utils/workTypes';
import { OptionalChoiceField } from '../form/OptionalChoiceField';
import { OtherJobNote } from './OtherJobNote';

interface JobFilterFieldsProps {
  job: JobFilter;
  onChange: (job: JobFilter) => void;
}

export function JobFilterFields({ job, onChange }: JobFilterFieldsProps): ReactNode {
  const { t } = useLocale();

  return (
    <>
      <OptionalChoiceField
        label={t('shops.purpose')}
        values={ALL_PURPOSES}
        selectedValue={job.purpose}
        getLabel={(purpose) => t(`workTypes.purposes.${purpose}`)}
        onChange={(purpose) => onChange({ purpose })}
      />
      {job.purpose === 'parts_install' && (
        <OptionalChoiceField
          label={t('shops.part')}
          values={ALL_PART_CATEGORIES}
          selectedValue={job.partCategory}
          getLabel={(category) => t(`workTypes.categories.${category}`)}
          onChange={(partCategory) => onChange({ ...job, partCategory })}
        />
      )}
      {job.purpose === 'repair' && (
        <OptionalChoiceField
          label={t('shops.repairType')}
          values={ALL_REPAIR_TYPES}
          selectedValue={job.repairType}
          getLabel={(category) => t(`workTypes.categories.${category}`)}
          onChange={(repairType) => onChange({ ...job, repairType })}
        />
      )}
      <OtherJobNote job={job} />
    </>
  );
}
