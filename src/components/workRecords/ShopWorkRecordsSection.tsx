import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useShopWorkRecords } from '../../hooks/useWorkRecords';
import { flattenPages } from '../../services/queryClient';
import { formatNumber } from '../../utils/numbers';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { SectionHeader } from '../SectionHeader';
import { SkeletonCards } from '../Skeleton';
import { WorkRecordLink } from './WorkRecordLink';

const PREVIEW_RECORD_COUNT = 3;

export function ShopWorkRecordsSection({ shopId }: { shopId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const recordsQuery = useShopWorkRecords(shopId);
  const records = flattenPages(recordsQuery.data).slice(0, PREVIEW_RECORD_COUNT);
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
