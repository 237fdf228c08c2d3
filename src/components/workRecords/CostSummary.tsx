import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { formatYen } from '../../utils/numbers';
import { type Costs, formatTotalCost } from '../../utils/prices';
import { AppText } from '../AppText';
import { Column, Divider, layout, Row } from '../Layout';

/** The parts, labor and total rows. The caller supplies the card around them. */
export function CostSummary(costs: Costs): ReactNode {
  const { t } = useLocale();

  return (
    <Column gap="md">
      <Column gap="xs">
        <CostRow label={t('workRecords.parts')} amount={costs.partsCost} />
        <CostRow label={t('workRecords.labor')} amount={costs.laborCost} />
      </Column>
      <Divider />
      <Row accessible gap="sm" style={[layout.spaceBetween, layout.wrap]}>
        <Column>
          <AppText variant="cardTitle">{t('workRecords.total')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('workRecords.taxIncluded')}
          </AppText>
        </Column>
        <AppText variant="largePrice" color="primary" maxFontSizeMultiplier={1.5}>
          {formatTotalCost(costs)}
        </AppText>
      </Row>
    </Column>
  );
}

function CostRow({ label, amount }: { label: string; amount: number }): ReactNode {
  return (
    <Row accessible gap="sm">
      <AppText style={layout.fill}>{label}</AppText>
      <AppText weight={600}>{formatYen(amount)}</AppText>
    </Row>
  );
}
