import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { type ShopFilters, useShopSearch } from '../../hooks/useShops';
import { zShopSort } from '../../services/generated/zod.gen';
import { updateSearch, useSearchStore } from '../../stores/searchStore';
import { DEFAULT_RADIUS_KM } from '../../utils/searchRadius';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { JobFilterFields } from './JobFilterFields';
import { RadiusSlider } from './RadiusSlider';

/** Edits a draft of the filters. The draft's search supplies the count, and is cached when applied. */
export function ShopFilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const [draft, setDraft] = useState<ShopFilters>(useSearchStore.getState);
  const matchCount = useShopSearch(draft).data?.pages[0]?.totalCount;

  function updateDraft(changes: Partial<ShopFilters>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function applyDraft(): void {
    updateSearch(draft);
    onClose();
  }

  return (
    <Sheet
      title={t('shops.filters')}
      onClose={onClose}
      headerAction={{
        label: t('shops.reset'),
        onPress: () =>
          updateDraft({ shopJob: {}, radiusKm: DEFAULT_RADIUS_KM, shopSort: 'distance' }),
      }}
      footer={
        <Button
          label={
            matchCount === undefined
              ? t('shops.showShops')
              : t('shops.showCount', { count: matchCount })
          }
          onPress={applyDraft}
        />
      }
    >
      <JobFilterFields job={draft.shopJob} onChange={(shopJob) => updateDraft({ shopJob })} />
      <RadiusSlider radiusKm={draft.radiusKm} onChange={(radiusKm) => updateDraft({ radiusKm })} />
      <Field label={t('shops.sortBy')}>
        <SegmentedControl
          values={zShopSort.options}
          selectedValue={draft.shopSort}
          getLabel={(sort) => t(`shops.sorts.${sort}`)}
          onChange={(shopSort) => updateDraft({ shopSort })}
        />
      </Field>
    </Sheet>
  );
}
