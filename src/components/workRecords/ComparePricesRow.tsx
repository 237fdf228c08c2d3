import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useOpenSearchNearShops } from '../../hooks/useOpenSearchNearShops';
import type { WorkRecord } from '../../services/generated';
import { pickCarName } from '../../utils/carCatalog';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** Opens the search for the same job on the same model. */
export function ComparePricesRow({ record }: { record: WorkRecord }): ReactNode {
  const { t } = useLocale();
  const openSearchNearShops = useOpenSearchNearShops();

  function openSimilarRecords(): void {
    openSearchNearShops(
      {
        segment: 'workRecords',
        workRecordCar: pickCarName(record),
        workRecordCategory: record.category,
      },
      [record.shop],
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="stats-chart"
        title={t('workRecords.comparePrices')}
        onPress={openSimilarRecords}
      />
    </ListGroup>
  );
}
