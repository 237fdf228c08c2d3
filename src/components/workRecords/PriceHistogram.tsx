import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { PriceDistribution } from '../../services/generated';
import { createThemedStyles, spacing } from '../../theme';
import { formatYen } from '../../utils/numbers';
import { overlapsTypicalRange } from '../../utils/prices';
import { AppText } from '../AppText';
import { Column, layout, Row } from '../Layout';

const CHART_HEIGHT = 58;

/** The distribution of totals, with the bins of the middle half highlighted. */
export function PriceHistogram({ distribution }: { distribution: PriceDistribution }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const bins = distribution.histogram;
  const firstBin = bins[0];
  const lastBin = bins[bins.length - 1];
  if (!firstBin || !lastBin) return null;

  const maxCount = Math.max(...bins.map((bin) => bin.count));
  const from = formatYen(firstBin.from);
  const to = lastBin.to
    ? formatYen(lastBin.to)
    : t('workRecords.statistics.openEnded', { amount: formatYen(lastBin.from) });

  return (
    <Column
      accessible
      role="img"
      aria-label={t('workRecords.statistics.histogram', { from, to })}
      gap="xs"
    >
      <View style={styles.chart}>
        {bins.map((bin) => (
          <View
            key={bin.from}
            style={[
              styles.bar,
              overlapsTypicalRange(bin, distribution) ? styles.typicalBar : styles.outerBar,
              { height: (CHART_HEIGHT * bin.count) / maxCount },
            ]}
          />
        ))}
      </View>
      <Row style={layout.spaceBetween}>
        <AppText variant="caption" color="textMuted">
          {from}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {to}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, height: CHART_HEIGHT },
  bar: { flex: 1, minHeight: 1, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  typicalBar: { backgroundColor: colors.primary },
  outerBar: { backgroundColor: colors.accent, opacity: 0.25 },
}));
