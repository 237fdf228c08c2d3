import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useInspection } from '../../hooks/useInspection';
import { useLocale } from '../../hooks/useLocale';
import type { Vehicle } from '../../services/generated';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { formatYearWithEra } from '../../utils/eraYear';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Divider, layout, Row } from '../Layout';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { CarIllustration } from './CarIllustration';
import { InspectionProgressBar } from './InspectionProgressBar';

const PHASE_TONES = { beforeWindow: 'success', inWindow: 'warning', overdue: 'danger' } as const;

export function VehicleInspectionCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t, formatDate } = useLocale();
  const { phase, countdown, progress, openShopSearch } = useInspection(vehicle);

  return (
    <Card>
      <VehicleHeading vehicle={vehicle} />
      <Divider />
      <Column gap="sm">
        <Row gap="xs" style={[layout.wrap, layout.spaceBetween]}>
          <AppText variant="label">
            {t('vehicles.dueOn', { date: formatDate(vehicle.inspectionDue, 'fullDate') })}
          </AppText>
          <Tag
            tone={PHASE_TONES[phase]}
            label={t(`vehicles.timeLeft.${countdown.kind}`, { count: countdown.count })}
          />
        </Row>
        <InspectionProgressBar progress={progress} />
        <AppText variant="label" weight={400} color={phase === 'overdue' ? 'danger' : 'textMuted'}>
          {t(`vehicles.advice.${phase}`, {
            date: formatDate(vehicle.inspectionWindowStart, 'fullDate'),
          })}
        </AppText>
      </Column>
      {phase !== 'beforeWindow' && (
        <Button isCompact label={t('vehicles.findInspectionShop')} onPress={openShopSearch} />
      )}
    </Card>
  );
}

function VehicleHeading({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, formatCarName } = useLocale();

  return (
    <Touchable
      accessibilityHint={t('vehicles.edit')}
      onPress={() => navigation.navigate('VehicleEditor', { vehicleId: vehicle.id })}
      style={[layout.row, styles.heading]}
    >
      <Column fill>
        <AppText variant="section">{formatCarName(vehicle)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatYearWithEra(vehicle.year, t)}
        </AppText>
        {!!vehicle.plate && (
          <View style={styles.plate}>
            <AppText variant="caption" weight={700} color="success">
              {vehicle.plate}
            </AppText>
          </View>
        )}
      </Column>
      <View style={styles.illustration}>
        <CarIllustration model={vehicle.model} />
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: spacing.xs, minHeight: MIN_TOUCH_SIZE },
  illustration: { width: '40%' },
  plate: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tag,
  },
}));
