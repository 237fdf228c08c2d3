import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { type ColorName, useTheme } from '../../theme';

const NOTCH_RADIUS = 6;

/** A vertical dashed line with a notch at each end. It takes no width in its row. */
export function TicketPerforation({ color }: { color: ColorName }): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={0}
          y2="100%"
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
        <Circle cx="50%" cy={0} r={NOTCH_RADIUS} fill={colors.background} />
        <Circle cx="50%" cy="100%" r={NOTCH_RADIUS} fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: NOTCH_RADIUS * 2, marginHorizontal: -NOTCH_RADIUS },
});
