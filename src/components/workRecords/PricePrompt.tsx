import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { WorkCategory } from '../../services/generated';
import { updateSearch } from '../../stores/searchStore';
import { Chip, ChipGroup } from '../Chip';
import { PriceMessageCard } from './PriceMessageCard';

const COMMON_CATEGORIES = [
  'inspection',
  'oil_change',
  'tires_wheels',
  'scratch_dent',
] satisfies WorkCategory[];

/** Asks for a category, without which there are no price statistics. */
export function PricePrompt({ onShowAllJobs }: { onShowAllJobs: () => void }): ReactNode {
  const { t } = useLocale();

  return (
    <PriceMessageCard
      title={t('workRecords.prompt.title')}
      message={t('workRecords.prompt.message')}
    >
      <ChipGroup>
        {COMMON_CATEGORIES.map((category) => (
          <Chip
            key={category}
            kind="button"
            label={t(`workRecords.prompt.jobs.${category}`)}
            onPress={() => updateSearch({ workRecordCategory: category })}
          />
        ))}
        <Chip kind="menu" label={t('workRecords.prompt.moreJobs')} onPress={onShowAllJobs} />
      </ChipGroup>
    </PriceMessageCard>
  );
}
