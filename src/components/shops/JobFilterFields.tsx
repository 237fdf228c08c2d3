import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { JobFilter } from '../../stores/searchStore';
import { PART_CATEGORIES, PURPOSES, REPAIR_TYPES } from '../../utils/workTypes';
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
        values={PURPOSES}
        selectedValue={job.purpose}
        getLabel={(purpose) => t(`workTypes.purposes.${purpose}`)}
        onChange={(purpose) => onChange({ purpose })}
      />
      {job.purpose === 'parts_install' && (
        <OptionalChoiceField
          label={t('shops.part')}
          values={PART_CATEGORIES}
          selectedValue={job.partCategory}
          getLabel={(category) => t(`workTypes.categories.${category}`)}
          onChange={(partCategory) => onChange({ ...job, partCategory })}
        />
      )}
      {job.purpose === 'repair' && (
        <OptionalChoiceField
          label={t('shops.repairType')}
          values={REPAIR_TYPES}
          selectedValue={job.repairType}
          getLabel={(category) => t(`workTypes.categories.${category}`)}
          onChange={(repairType) => onChange({ ...job, repairType })}
        />
      )}
      <OtherJobNote job={job} />
    </>
  );
}
