import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PhotoCarousel } from '../../components/PhotoCarousel';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { BookOrCallButton } from '../../components/shops/BookOrCallButton';
import { ShopLinkCard } from '../../components/shops/ShopLinkCard';
import { ComparePricesRow } from '../../components/workRecords/ComparePricesRow';
import { CostSummary } from '../../components/workRecords/CostSummary';
import { WorkRecordHeading } from '../../components/workRecords/WorkRecordHeading';
import { useLocale } from '../../hooks/useLocale';
import { useWorkRecord } from '../../hooks/useWorkRecords';
import type { StackScreenProps } from '../../navigation/types';
import type { WorkRecord } from '../../services/generated';
import { spacing } from '../../theme';
import { toJob } from '../../utils/workTypes';

const PHOTO_HEIGHT = 208;

export function WorkRecordDetailScreen({ route }: StackScreenProps<'WorkRecordDetail'>): ReactNode {
  const { t } = useLocale();
  const recordQuery = useWorkRecord(route.params.workRecordId);

  return (
    <QueryScreen title={t('workRecords.detailTitle')} query={recordQuery}>
      {(record) => (
        <Screen
          query={recordQuery}
          header={<NavigationHeader title={t('workRecords.detailTitle')} />}
          footer={
            <BookOrCallButton
              shop={record.shop}
              prefill={toJob(record.category)}
              bookLabel={t('workRecords.bookSimilar')}
            />
          }
        >
          <WorkRecordContent record={record} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function WorkRecordContent({ record }: { record: WorkRecord }): ReactNode {
  const { t } = useLocale();
  const isFullLayout = record.layout === 'full';

  return (
    <ScrollContent isRefreshable>
      {isFullLayout && (
        <View style={styles.photos}>
          <PhotoCarousel photoUrls={record.photoUrls} height={PHOTO_HEIGHT} />
        </View>
      )}
      <WorkRecordHeading record={record} />
      <Card>
        <CostSummary partsCost={record.partsCost} laborCost={record.laborCost} />
        {record.category === 'inspection' && <Footnote message={t('workRecords.statutoryFees')} />}
      </Card>
      {isFullLayout && !!record.description && <AppText selectable>{record.description}</AppText>}
      <ShopLinkCard shop={record.shop} prefill={toJob(record.category)} />
      <ComparePricesRow record={record} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  photos: { margin: -spacing.lg, marginBottom: spacing.xs },
});
