import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../AppText';

/** Titled rows of the car picker. It renders nothing without rows. */
export function OptionGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);

  if (rows.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="caption" weight={600} color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {Children.map(rows, (row) => (
        <View style={styles.row}>{row}</View>
      ))}
    </View>
  );
}

export function NoMatchesText({ keyword }: { keyword: string }): ReactNode {
  const { t } = useLocale();

  return (
    <AppText color="textMuted" aria-live="polite" style={useStyles().title}>
      {t('catalog.noMatches', { keyword })}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingTop: spacing.sm },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
