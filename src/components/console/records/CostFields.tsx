import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { costSchema, type WorkRecordFormControl } from '../../../utils/workRecordForm';
import { AppText } from '../../AppText';
import { FormTextField } from '../../form/FormTextField';
import { CostSummary } from '../../workRecords/CostSummary';
import { FieldColumns } from '../FieldColumns';

/** Text that is not a valid cost yet counts as 0 in the live total. */
function toCost(text: string): number {
  return costSchema.safeParse(text).data ?? 0;
}

export function CostFields({ control }: { control: WorkRecordFormControl }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const [partsCost, laborCost, category] = useWatch({
    control,
    name: ['partsCost', 'laborCost', 'category'],
  });

  return (
    <>
      <FieldColumns>
        <FormTextField
          control={control}
          name="partsCost"
          label={t('console.records.partsCost')}
          prefix="¥"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="laborCost"
          label={t('console.records.laborCost')}
          prefix="¥"
          inputMode="numeric"
        />
      </FieldColumns>
      <AppText variant="caption" color="textMuted">
        {t(`console.records.${category === 'inspection' ? 'inspectionCostHint' : 'costHint'}`)}
      </AppText>
      <View style={styles.summary}>
        <CostSummary partsCost={toCost(partsCost)} laborCost={toCost(laborCost)} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.accentTint },
}));
