import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createThemedStyles, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

export interface ScreenPoint {
  x: number;
  y: number;
}

interface MapGridProps {
  width: number;
  height: number;
  center: ScreenPoint;
  pointsPerKm: number;
  radiusKm?: number;
}

const CELL_SIZES_KM = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const LARGEST_CELL_SIZE_KM = 1000;
const MIN_CELL_POINTS = 36;

/** Returns the coordinates of the grid lines along one axis. One line passes through `anchor`. */
function listGridLines(anchor: number, length: number, cellPoints: number): number[] {
  const firstLine = ((anchor % cellPoints) + cellPoints) % cellPoints;
  return Array.from(
    { length: Math.ceil(length / cellPoints) },
    (_, index) => firstLine + index * cellPoints,
  );
}

export function MapGrid({ width, height, center, pointsPerKm, radiusKm }: MapGridProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const cellKm =
    CELL_SIZES_KM.find((sizeKm) => sizeKm * pointsPerKm >= MIN_CELL_POINTS) ?? LARGEST_CELL_SIZE_KM;
  const cellPoints = cellKm * pointsPerKm;
  const gridPath = [
    ...listGridLines(center.x, width, cellPoints).map((x) => `M${x} 0V${height}`),
    ...listGridLines(center.y, height, cellPoints).map((y) => `M0 ${y}H${width}`),
  ].join('');

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={gridPath} stroke={colors.border} />
        {radiusKm !== undefined && (
          <>
            <Circle
              cx={center.x}
              cy={center.y}
              r={radiusKm * pointsPerKm}
              fill={colors.primary}
              fillOpacity={0.04}
              stroke={colors.primary}
              strokeWidth={1.5}
            />
            <Circle cx={center.x} cy={center.y} r={16} fill={colors.info} fillOpacity={0.15} />
            <Circle
              cx={center.x}
              cy={center.y}
              r={6}
              fill={colors.info}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
      <View style={styles.scale}>
        <AppText variant="caption" color="textMuted">
          {cellKm < 1 ? `${cellKm * 1000} m` : `${cellKm} km`}
        </AppText>
        <View style={[styles.scaleBar, { width: cellPoints }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { position: 'absolute', top: spacing.md, left: spacing.lg },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted },
}));
