import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { VehicleDescription } from '../../services/generated';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout, Row } from '../Layout';

export function VehicleStrip({ vehicle }: { vehicle: VehicleDescription }): ReactNode {
  const styles = useStyles();
  const { formatCarName } = useLocale();

  return (
    <Row gap="sm" style={styles.strip}>
      <Icon name="car-outline" size={18} color="textMuted" />
      <Row fill style={[layout.wrap, layout.spaceBetween, styles.text]}>
        <AppText color="textMuted" style={layout.shrink}>
          {formatCarName(vehicle)} · {vehicle.year}
        </AppText>
        {!!vehicle.plate && (
          <AppText variant="caption" color="textMuted">
            {vehicle.plate}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  text: { columnGap: spacing.sm },
}));
