import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** Adds the cream wash. */
  isFeatured?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isFeatured, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {isFeatured && <Gradient name="feature" style={[StyleSheet.absoluteFill, styles.wash]} />}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  wash: { borderRadius: radii.card },
}));
