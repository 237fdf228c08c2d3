import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';

/** Keeps the status bar legible once a BrandHeader has scrolled away under it. */
export function StatusBarBackdrop(): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.backdrop, { height: useSafeAreaInsets().top, backgroundColor: colors.brand }]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
