import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { WorkRecordLink } from '../../components/workRecords/WorkRecordLink';
import { useLocale } from '../../hooks/useLocale';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { useShopWorkRecords } from '../../hooks/useWorkRecords';
import type { StackScreenProps } from '../../navigation/types';
import type { WorkRecord, WorkRecordList } from '../../services/generated';

function renderRecord({ item }: { item: WorkRecord }): ReactElement {
  return <WorkRecordLink record={item} />;
}

export function ShopWorkRecordsScreen({ route }: StackScreenProps<'ShopWorkRecords'>): ReactNode {
  const { t } = useLocale();
  const openSearch = useOpenSearch();
  const recordsQuery = useShopWorkRecords(route.params.shopId);
  const firstPage = recordsQuery.data?.pages[0];

  return (
    <Screen query={recordsQuery} header={<NavigationHeader title={t('workRecords.title')} />}>
      <PagedList
        query={recordsQuery}
        renderItem={renderRecord}
        header={firstPage && <RecordCountHeading firstPage={firstPage} />}
        emptyState={
          <StateMessage
            icon={{ material: 'clipboard-text-outline' }}
            title={t('workRecords.shopEmptyTitle')}
            message={t('workRecords.shopEmptyMessage')}
            action={{
              label: t('workRecords.searchNearby'),
              onPress: () => openSearch({ segment: 'workRecords' }),
            }}
          />
        }
      />
    </Screen>
  );
}

function RecordCountHeading({ firstPage }: { firstPage: WorkRecordList }): ReactNode {
  const { t } = useLocale();
  const shop = firstPage.items[0]?.shop;

  if (!shop) return null;
  return (
    <Column>
      <AppText role="heading" variant="label">
        {t('workRecords.shopRecordCount', { count: firstPage.totalCount ?? 0, shop: shop.name })}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('workRecords.pricesIncludeTax')}
      </AppText>
    </Column>
  );
}
