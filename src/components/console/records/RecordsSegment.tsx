import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useShopWorkRecords } from '../../../hooks/useWorkRecords';
import type { WorkRecord } from '../../../services/generated';
import { AppText } from '../../AppText';
import { layout, Row } from '../../Layout';
import { PagedList } from '../../PagedList';
import { Screen } from '../../Screen';
import { StateMessage } from '../../StateMessage';
import { WorkRecordCard } from '../../workRecords/WorkRecordCard';

export function RecordsSegment({ shopId }: { shopId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const recordsQuery = useShopWorkRecords(shopId);
  const recordCount = recordsQuery.data?.pages[0]?.totalCount ?? 0;

  return (
    <Screen query={recordsQuery}>
      <PagedList
        query={recordsQuery}
        renderItem={renderRecord}
        header={
          recordCount > 0 && (
            <Row style={[layout.spaceBetween, layout.wrap]}>
              <AppText variant="label">
                {t('console.records.count', { count: recordCount })}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {t('console.records.tapToEdit')}
              </AppText>
            </Row>
          )
        }
        emptyState={
          <StateMessage
            icon="construct-outline"
            title={t('console.records.emptyTitle')}
            message={t('console.records.emptyMessage')}
            action={{
              label: t('console.records.createFirst'),
              onPress: () => navigation.navigate('WorkRecordEditor'),
            }}
          />
        }
      />
    </Screen>
  );
}

function renderRecord({ item }: { item: WorkRecord }): ReactElement {
  return <EditableRecordCard record={item} />;
}

function EditableRecordCard({ record }: { record: WorkRecord }): ReactNode {
  const navigation = useNavigation();

  return (
    <WorkRecordCard
      record={record}
      onPress={() => navigation.navigate('WorkRecordEditor', { workRecordId: record.id })}
    />
  );
}
