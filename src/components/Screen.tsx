import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomInsetContext } from '../contexts/BottomInsetContext';
import { createThemedStyles, spacing } from '../theme';
import { layout } from './Layout';
import type { QueryState } from './QueryContent';
import { StatusBanner } from './StatusBanner';

interface ScreenProps extends PropsWithChildren {
  /** A NavigationHeader, PageHeader or BrandHeader. Each covers the top inset. */
  header?: ReactNode;
  /** The screen's main query, for the offline and refetch-failure banner. */
  query?: QueryState;
  /** Actions pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
}

export function Screen({ header, query, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      {header}
      <StatusBanner query={query} />
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <View style={layout.fill}>{children}</View>
      </BottomInsetContext>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
