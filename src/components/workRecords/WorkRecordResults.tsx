import type { ReactElement, ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import {
  usePriceStatistics,
  type WorkRecordFilters,
  type WorkRecordListQuery,
} from '../../hooks/useWorkRecords';
import type { WorkRecord } from '../../services/generated';
import { updateSearch } from '../../stores/searchStore';
import { ListAd } from '../ads/ListAd';
import { Card } from '../Card';
import { PagedList } from '../PagedList';
import { QueryContent } from '../QueryContent';
import { NoResults } from '../search/NoResults';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { PricePrompt } from './PricePrompt';
import { PriceStatisticsCard } from './PriceStatisticsCard';
import { WorkRecordLink } from './WorkRecordLink';

interface WorkRecordResultsProps {
  query: WorkRecordListQuery;
  filters: WorkRecordFilters;
  onShowAllJobs: () => void;
}

function renderRecord({ item, index }: { item: WorkRecord; index: number }): ReactElement {
  return (
    <>
      <WorkRecordLink hasShopLine record={item} />
      <ListAd placement="work_record_search" rowIndex={index} />
    </>
  );
}

function clearFilters(): void {
  updateSearch({ workRecordCar: undefined, workRecordCategory: undefined });
}

export function WorkRecordResults({
  query,
  filters,
  onShowAllJobs,
}: WorkRecordResultsProps): ReactNode {
  const { t } = useLocale();
  const statisticsQuery = usePriceStatistics(filters);
  // The list's failure message and its retry then cover the statistics too.
  const isListUnavailable = !query.data && !query.isFetching;
  const priceHeader = filters.category ? (
    <QueryContent isInline query={statisticsQuery} skeleton={<StatisticsSkeleton />}>
      {(statistics) => <PriceStatisticsCard statistics={statistics} />}
    </QueryContent>
  ) : (
    // The header mounts again when the rows arrive, which would cancel a tap on the prompt.
    query.data && <PricePrompt onShowAllJobs={onShowAllJobs} />
  );

  return (
    <PagedList
      query={query}
      renderItem={renderRecord}
      header={!isListUnavailable && priceHeader}
      emptyState={
        <NoResults
          icon={{ material: 'clipboard-text-search-outline' }}
          title={t('workRecords.emptyTitle')}
          onClearFilters={filters.make || filters.category ? clearFilters : undefined}
        />
      }
    />
  );
}

function StatisticsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card isFeatured>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="70%" height={26} />
        <SkeletonBlock height={78} />
        <SkeletonBlock width="40%" height={16} />
      </Card>
    </Skeleton>
  );
}
