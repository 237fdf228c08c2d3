import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useLocale } from '../hooks/useLocale';
import { radii, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Column } from './Layout';

/** Pulses its blocks and announces them as loading. Reanimated honours reduced motion by default. */
export function Skeleton({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const { t } = useLocale();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = radii.tag,
}: SkeletonBlockProps): ReactNode {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.border }}
    />
  );
}

interface SkeletonCardsProps {
  count?: number;
  /** The side of the leading picture; 0 for text-only cards. */
  imageSize?: number;
}

/** The shape of a list of cards. */
export function SkeletonCards({ count = 5, imageSize = 96 }: SkeletonCardsProps): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          {imageSize > 0 && (
            <SkeletonBlock width={imageSize} height={imageSize} radius={radii.field} />
          )}
          <Column fill gap="md">
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="58%" />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of a ListGroup. */
export function SkeletonRows(): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.rows}>
        {(['45%', '60%', '38%', '52%', '42%'] as const).map((width) => (
          <SkeletonBlock key={width} width={width} height={16} />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  rows: { gap: spacing.xxl },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
