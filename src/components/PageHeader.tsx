import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface PageHeaderProps extends PropsWithChildren {
  title?: string;
  /** A small line above the title. */
  overline?: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The header of a tab: a large title, then controls such as segments. */
export function PageHeader({
  title,
  overline,
  action,
  style,
  children,
}: PageHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.surface, { paddingTop: insets.top }]}>
      <View style={[styles.content, style]}>
        {title !== undefined && (
          <Row gap="md" style={styles.titleRow}>
            <Column fill>
              {!!overline && (
                <AppText variant="caption" color="textMuted">
                  {overline}
                </AppText>
              )}
              <AppText role="heading" variant="pageTitle" numberOfLines={1}>
                {title}
              </AppText>
            </Column>
            {action}
          </Row>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
}));
