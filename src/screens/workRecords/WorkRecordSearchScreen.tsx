import { type ReactNode, useState } from 'react';

import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { RadiusChip } from '../../components/search/RadiusChip';
import { SearchHeader } from '../../components/search/SearchHeader';
import { CarSearchBox } from '../../components/workRecords/CarSearchBox';
import { CategorySheet } from '../../components/workRecords/CategorySheet';
import { WorkRecordResults } from '../../components/workRecords/WorkRecordResults';
import { useLocale } from '../../hooks/useLocale';
import { useWorkRecordFilters, useWorkRecordSearch } from '../../hooks/useWorkRecords';
import { updateSearch } from '../../stores/searchStore';

export function WorkRecordSearchScreen(): ReactNode {
  const { t } = useLocale();
  const filters = useWorkRecordFilters();
  const recordsQuery = useWorkRecordSearch(filters);
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  const { category } = filters;

  return (
    <Screen
      query={recordsQuery}
      header={
        <SearchHeader searchBar={<CarSearchBox />}>
          <Chip
            kind="menu"
            label={category ? t(`workTypes.categories.${category}`) : t('workRecords.anyCategory')}
            isSelected={!!category}
            onPress={() => setIsCategorySheetOpen(true)}
          />
          <RadiusChip />
        </SearchHeader>
      }
    >
      <WorkRecordResults
        // A new search starts at the top of the list.
        key={JSON.stringify(filters)}
        query={recordsQuery}
        filters={filters}
        onShowAllJobs={() => setIsCategorySheetOpen(true)}
      />
      {isCategorySheetOpen && (
        <CategorySheet
          selectedCategory={category}
          onSelect={(workRecordCategory) => updateSearch({ workRecordCategory })}
          onClear={() => updateSearch({ workRecordCategory: undefined })}
          onClose={() => setIsCategorySheetOpen(false)}
        />
      )}
    </Screen>
  );
}
