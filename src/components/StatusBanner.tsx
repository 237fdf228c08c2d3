import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../hooks/useLocale';
import { useToday } from '../hooks/useToday';
import { createThemedStyles, spacing } from '../theme';
import { toJapanDate } from '../utils/japanTime';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout, Row } from './Layout';
import { LoadFailure } from './LoadFailure';
import type { QueryState } from './QueryContent';

/** Says why the content below may be out of date: the phone is offline, or a refetch failed. */
export function StatusBanner({ query }: { query?: QueryState }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Row gap="sm" role="status" aria-live="polite" style={styles.offline}>
        <Icon name="cloud-offline-outline" size={18} color="inverseText" />
        <AppText variant="label" color="inverseText" style={layout.fill}>
          {t('common.offline')}
        </AppText>
        {!!query?.dataUpdatedAt && <LastUpdated updatedAt={new Date(query.dataUpdatedAt)} />}
      </Row>
    );
  }
  if (!query?.isRefetchError || query.isFetching) return null;
  return (
    <View style={styles.refetchFailure}>
      <LoadFailure isInline error={query.error} onRetry={query.refetch} />
    </View>
  );
}

function LastUpdated({ updatedAt }: { updatedAt: Date }): ReactNode {
  const { t, formatDate } = useLocale();
  const isToday = toJapanDate(updatedAt) === useToday();

  return (
    <AppText variant="caption" color="inverseText">
      {t('common.lastUpdated', { time: formatDate(updatedAt, isToday ? 'time' : 'monthDayTime') })}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offline: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inverseSurface,
  },
  refetchFailure: { paddingHorizontal: spacing.xs, backgroundColor: colors.dangerTint },
}));
