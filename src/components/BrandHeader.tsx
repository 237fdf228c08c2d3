import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles, radii, spacing } from '../theme';
import { Gradient } from './Gradient';

/** The wine header with its gold rule. */
export function BrandHeader({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  return (
    <View style={!isOnline && styles.offline}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.corners, styles.rule]}>
        <Gradient
          name="header"
          style={[styles.corners, styles.content, { paddingTop: insets.top + spacing.sm }]}
        >
          {children}
        </Gradient>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Continues the offline banner behind the rounded corners.
  offline: { backgroundColor: colors.inverseSurface },
  corners: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  rule: { paddingBottom: 2, backgroundColor: colors.gold },
  content: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.brand },
}));
