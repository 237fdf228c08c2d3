import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ShopMapProps } from '../../adapters/types';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, spacing } from '../../theme';
import type { Position } from '../../utils/distance';
import { calculateFitRadiusKm, offsetPosition, projectPosition } from '../../utils/mapProjection';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { BlankMapPin } from './BlankMapPin';
import { MapGrid, type ScreenPoint } from './MapGrid';

const MIN_ZOOM = 1 / 64;
const MAX_ZOOM = 64;

/** The map without tiles: pins on a grid, with the radius ring and a scale. */
export function BlankMap({
  center,
  radiusKm,
  pins,
  selectedPinId,
  isInteractive,
  onPressPin,
  onPressMap,
}: ShopMapProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const [zoom, setZoom] = useState(1);
  const [pan, setPan] = useState({ eastKm: 0, northKm: 0 });
  const viewCenter = offsetPosition(center, pan);
  const pointsPerKm = (zoom * Math.min(width, height)) / 2 / calculateFitRadiusKm(center, pins);

  function toScreenPoint(position: Position): ScreenPoint {
    const { eastKm, northKm } = projectPosition(viewCenter, position);
    return { x: width / 2 + eastKm * pointsPerKm, y: height / 2 - northKm * pointsPerKm };
  }

  function toPosition({ x, y }: ScreenPoint): Position {
    return offsetPosition(viewCenter, {
      eastKm: (x - width / 2) / pointsPerKm,
      northKm: (height / 2 - y) / pointsPerKm,
    });
  }

  function multiplyZoom(factor: number): void {
    setZoom((current) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, current * factor)));
  }

  function dragMap({ changeX, changeY }: { changeX: number; changeY: number }): void {
    setPan(({ eastKm, northKm }) => ({
      eastKm: eastKm - changeX / pointsPerKm,
      northKm: northKm + changeY / pointsPerKm,
    }));
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pan().runOnJS(true).onChange(dragMap),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange((event) => multiplyZoom(event.scaleChange)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(spacing.sm)
      .onStart((event) => onPressMap?.(toPosition(event))),
  );

  return (
    <View
      style={styles.map}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && setSize(event.nativeEvent.layout)}
    >
      <MapGrid
        width={width}
        height={height}
        center={toScreenPoint(center)}
        pointsPerKm={pointsPerKm}
        radiusKm={radiusKm}
      />
      {isInteractive && (
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
      {pins.map((pin) => (
        <BlankMapPin
          key={pin.id}
          name={pin.name}
          point={toScreenPoint(pin)}
          isSelected={pin.id === selectedPinId}
          onPress={onPressPin && (() => onPressPin(pin.id))}
        />
      ))}
      {isInteractive && (
        <Column gap="sm" style={styles.zoomButtons}>
          <IconButton
            variant="floating"
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => multiplyZoom(2)}
          />
          <IconButton
            variant="floating"
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => multiplyZoom(1 / 2)}
          />
        </Column>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.inset },
  zoomButtons: { position: 'absolute', top: spacing.lg, right: spacing.lg, zIndex: 2 },
}));
