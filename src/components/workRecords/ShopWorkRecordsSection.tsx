import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useShopWorkRecords } from '../../hooks/useWorkRecords';
import { flattenPages } from '../../services/queryClient';
import { formatNumber } from '../../utils/numbers';
import { getPurposeCategory, type Job } from '../../utils/workTypes';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { SectionHeader } from '../SectionHeader';
import { SkeletonCards } from '../Skeleton';
import { WorkRecordLink } from './WorkRecordLink';

const PREVIEW_RECORD_COUNT = 3;

interface ShopWorkRecordsSectionProps {
  shopId: string;
  /** The job that the user arrived with. Its records are listed first. */
  job: Job;
}

export function ShopWorkRecordsSection({ shopId, job }: ShopWorkRecordsSectionProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const recordsQuery = useShopWorkRecords(shopId);
  const category = job.category ?? (job.service && getPurposeCategory(job.service));
  const jobRecords = flattenPages(useShopWorkRecords(shopId, category).data);
  const otherRecords = flattenPages(recordsQuery.data).filter(({ id }) =>
    jobRecords.every((record) => record.id !== id),
  );
  const records = [...jobRecords, ...otherRecords].slice(0, PREVIEW_RECORD_COUNT);
  const totalCount = recordsQuery.data?.pages[0]?.totalCount ?? 0;
  const seeAllAction = {
    label: t('workRecords.seeAllCount', { recordCount: formatNumber(totalCount) }),
    onPress: () => navigation.navigate('ShopWorkRecords', { shopId }),
  };

  return (
    <>
      <SectionHeader
        title={t('workRecords.title')}
        action={totalCount > records.length ? seeAllAction : undefined}
      />
      <QueryContent
        isInline
        query={recordsQuery}
        skeleton={<SkeletonCards count={2} imageSize={84} />}
      >
        {() =>
          records.length === 0 ? (
            <Notice tone="neutral" message={t('workRecords.shopEmptyTitle')} />
          ) : (
            records.map((record) => <WorkRecordLink key={record.id} record={record} />)
          )
        }
      </QueryContent>
    </>
  );
}
