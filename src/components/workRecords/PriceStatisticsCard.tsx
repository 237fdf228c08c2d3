import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { PriceStatistics } from '../../services/generated';
import { updateSearch, useSearchStore } from '../../stores/searchStore';
import { spacing } from '../../theme';
import { formatNumber, formatYen } from '../../utils/numbers';
import { formatTypicalRange } from '../../utils/prices';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { Column, Divider, layout, Row } from '../Layout';
import { PriceHistogram } from './PriceHistogram';
import { PriceMessageCard } from './PriceMessageCard';

export function PriceStatisticsCard({ statistics }: { statistics: PriceStatistics }): ReactNode {
  const { t } = useLocale();
  const category = useSearchStore((state) => state.workRecordCategory);
  const { scope, recordCount, distribution } = statistics;

  if (!distribution) return <TooFewRecordsCard />;
  return (
    <Card isFeatured style={styles.card}>
      <Column accessible>
        <AppText variant="caption" color="textMuted">
          {t(`workRecords.statistics.scopes.${scope}`)}
        </AppText>
        <AppText variant="largePrice" color="primary" style={styles.range}>
          {formatTypicalRange(distribution)}
        </AppText>
      </Column>
      <PriceHistogram distribution={distribution} />
      <Divider />
      <Row style={[layout.spaceBetween, layout.wrap, styles.summary]}>
        <AppText variant="label">
          {t('workRecords.statistics.median', { amount: formatYen(distribution.median) })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('workRecords.statistics.sample', { recordCount: formatNumber(recordCount) })}
        </AppText>
      </Row>
      {scope === 'nationwide' && <Footnote message={t('workRecords.statistics.nationwideNote')} />}
      {category === 'inspection' && <Footnote message={t('workRecords.statutoryFees')} />}
    </Card>
  );
}

function TooFewRecordsCard(): ReactNode {
  const { t } = useLocale();
  const car = useSearchStore((state) => state.workRecordCar);

  return (
    <PriceMessageCard
      title={t('workRecords.statistics.tooFewTitle')}
      message={t('workRecords.statistics.tooFewMessage')}
    >
      {car && (
        <Button
          isCompact
          variant="outline"
          label={t('workRecords.statistics.includeAllCars')}
          onPress={() => updateSearch({ workRecordCar: undefined })}
        />
      )}
    </PriceMessageCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  range: { fontSize: 24, letterSpacing: -0.4 },
  summary: { columnGap: spacing.sm },
});
