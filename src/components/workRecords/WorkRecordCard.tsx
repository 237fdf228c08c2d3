import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useToday } from '../../hooks/useToday';
import type { WorkRecord } from '../../services/generated';
import { radii, spacing } from '../../theme';
import { getCompactDateStyle } from '../../utils/compactDate';
import { formatYen } from '../../utils/numbers';
import { formatTotalCost } from '../../utils/prices';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, layout, Row } from '../Layout';
import { Photo } from '../Photo';
import { getCategoryAppearance } from './getCategoryAppearance';

interface WorkRecordCardProps {
  record: WorkRecord;
  onPress: () => void;
  /** Adds the shop's name and distance, for a list that spans several shops. */
  hasShopLine?: boolean;
}

export function WorkRecordCard({ record, onPress, hasShopLine }: WorkRecordCardProps): ReactNode {
  const { t, formatCarName, formatDate } = useLocale();
  const { formatDistanceTo } = useSearchArea();
  const dateStyle = getCompactDateStyle(record.performedOn, useToday());

  return (
    <Card onPress={onPress} style={styles.card}>
      {record.layout === 'full' && (
        <Photo
          url={record.thumbnailUrl}
          placeholderIcon={getCategoryAppearance(record.category).icon}
          style={styles.photo}
        />
      )}
      <Column fill>
        <AppText variant="label" numberOfLines={2}>
          {record.title}
        </AppText>
        <CaptionLine
          name={formatCarName(record)}
          detail={formatDate(record.performedOn, dateStyle)}
        />
        {hasShopLine && (
          <CaptionLine name={record.shop.name} detail={formatDistanceTo(record.shop)} />
        )}
        <Row style={styles.costs}>
          <Column>
            <AppText variant="caption" color="textMuted">
              {t('workRecords.parts')} {formatYen(record.partsCost)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('workRecords.labor')} {formatYen(record.laborCost)}
            </AppText>
          </Column>
          <AppText variant="price" color="primary" align="right" style={styles.total}>
            {formatTotalCost(record)}
          </AppText>
        </Row>
        {record.category === 'inspection' && (
          <AppText variant="caption" color="accent" align="right">
            {t('workRecords.statutoryFeesShort')}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

/** Truncates a long `name` and keeps `detail` whole. */
function CaptionLine({ name, detail }: { name: string; detail: string }): ReactNode {
  return (
    <Row gap="xs">
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={layout.shrink}>
        {name}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.4}
        style={styles.detail}
      >
        · {detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  photo: { width: 84, minHeight: 84, maxHeight: 112, borderRadius: radii.field },
  costs: {
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    marginTop: 'auto',
    paddingTop: spacing.xs,
  },
  detail: { flexShrink: 0 },
  total: { flexGrow: 1 },
});
