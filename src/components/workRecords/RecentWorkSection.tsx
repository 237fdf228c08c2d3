import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useOpenSearchNearShops } from '../../hooks/useOpenSearchNearShops';
import { useHomeWorkRecords } from '../../hooks/useWorkRecords';
import type { WorkRecord } from '../../services/generated';
import { formatTotalCost } from '../../utils/prices';
import { AppText } from '../AppText';
import { HomeRail } from '../home/HomeRail';
import { layout, Row } from '../Layout';
import { PhotoTile } from '../PhotoTile';
import { getCategoryAppearance } from './getCategoryAppearance';

export function RecentWorkSection(): ReactNode {
  const { t } = useLocale();
  const recordsQuery = useHomeWorkRecords();
  const openSearchNearShops = useOpenSearchNearShops();

  function openUnfilteredSearch(records: WorkRecord[]): void {
    openSearchNearShops(
      { segment: 'workRecords', workRecordCar: undefined, workRecordCategory: undefined },
      records.map((record) => record.shop),
    );
  }

  return (
    <HomeRail
      title={t('workRecords.recent')}
      query={recordsQuery}
      cardWidth={232}
      skeletonHeight={185}
      emptyMessage={t('workRecords.noneNearby')}
      renderItem={(record) => <WorkRecordTile record={record} />}
      onSeeAll={openUnfilteredSearch}
    />
  );
}

function WorkRecordTile({ record }: { record: WorkRecord }): ReactNode {
  const navigation = useNavigation();
  const { t, formatCarName } = useLocale();

  return (
    <PhotoTile
      thumbnailUrl={record.thumbnailUrl}
      placeholderIcon={getCategoryAppearance(record.category).icon}
      badge={record.category === 'inspection' ? t('workRecords.statutoryFeesShort') : undefined}
      onPress={() => navigation.navigate('WorkRecordDetail', { workRecordId: record.id })}
    >
      <AppText variant="label" numberOfLines={1}>
        {record.title}
      </AppText>
      <Row gap="sm">
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={layout.fill}>
          {formatCarName(record)}
        </AppText>
        <AppText variant="price" color="primary">
          {formatTotalCost(record)}
        </AppText>
      </Row>
    </PhotoTile>
  );
}
