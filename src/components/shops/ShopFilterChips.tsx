import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { ShopSort } from '../../services/generated';
import { zShopSort } from '../../services/generated/zod.gen';
import { updateSearch, useSearchStore } from '../../stores/searchStore';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';
import { RadiusChip } from '../search/RadiusChip';
import { formatJobFilter } from './formatJobFilter';
import { ShopFilterSheet } from './ShopFilterSheet';

export function ShopFilterChips(): ReactNode {
  const { t } = useLocale();
  const { shopJob, shopSort } = useSearchStore();
  const [openSheet, setOpenSheet] = useState<'filters' | 'sort'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const formatSort = (sort: ShopSort): string => t(`shops.sortChips.${sort}`);

  return (
    <>
      <Chip
        kind="button"
        isIconOnly
        icon="options-outline"
        label={t('shops.filters')}
        onPress={() => setOpenSheet('filters')}
      />
      <Chip
        kind="button"
        label={formatJobFilter(shopJob, t)}
        isSelected={!!shopJob.purpose}
        onPress={() => setOpenSheet('filters')}
      />
      <RadiusChip />
      <Chip kind="menu" label={formatSort(shopSort)} onPress={() => setOpenSheet('sort')} />
      {openSheet === 'filters' && <ShopFilterSheet onClose={closeSheet} />}
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('shops.sortBy')}
          values={zShopSort.options}
          selectedValue={shopSort}
          getLabel={formatSort}
          onSelect={(sort) => updateSearch({ shopSort: sort })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
