import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  type MapPressEvent,
  Marker,
  UrlTile,
} from 'react-native-maps';

import { layout } from '../components/Layout';
import { MapboxAttribution } from '../components/map/MapboxAttribution';
import { useTheme } from '../theme';
import type { Position } from '../utils/distance';
import { calculateFitRadiusKm, offsetPosition } from '../utils/mapProjection';
import type { ShopMapProps } from './types';

/** On Android, react-native-maps cannot create its view without a Maps SDK key. */
export function isMapboxConfigured(): boolean {
  const hasNativeKey =
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsApiKey === true;
  return Boolean(process.env.EXPO_PUBLIC_MAPBOX_TOKEN) && hasNativeKey;
}

function buildTileUrlTemplate(isDark: boolean): string {
  const style = isDark
    ? process.env.EXPO_PUBLIC_MAPBOX_DARK_STYLE || 'mapbox/dark-v11'
    : process.env.EXPO_PUBLIC_MAPBOX_LIGHT_STYLE || 'mapbox/streets-v12';
  return `https://api.mapbox.com/styles/v1/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${process.env.EXPO_PUBLIC_MAPBOX_TOKEN}`;
}

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function MapboxShopMap({
  center,
  radiusKm,
  pins,
  selectedPinId,
  isInteractive,
  onPressPin,
  onPressMap,
}: ShopMapProps): ReactNode {
  const { colors, isDark } = useTheme();
  const sideKm = 2 * calculateFitRadiusKm(center, pins);
  const corner = offsetPosition(center, { eastKm: sideKm, northKm: sideKm });

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPressMap?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <View style={layout.fill}>
      {/* Android's MapView ignores `pointerEvents`, so its parent blocks the touches. */}
      <View style={[layout.fill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
        <MapView
          style={StyleSheet.absoluteFill}
          initialRegion={{
            ...toLatLng(center),
            latitudeDelta: corner.lat - center.lat,
            longitudeDelta: corner.lng - center.lng,
          }}
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onPress={handleMapPress}
        >
          <UrlTile urlTemplate={buildTileUrlTemplate(isDark)} shouldReplaceMapContent zIndex={-1} />
          {radiusKm !== undefined && (
            <Circle
              center={toLatLng(center)}
              radius={radiusKm * 1000}
              strokeColor={colors.primary}
            />
          )}
          {pins.map((pin) => (
            <Marker
              key={pin.id}
              coordinate={toLatLng(pin)}
              // The native pin takes its screen reader label from `title` only.
              title={pin.name}
              pinColor={pin.id === selectedPinId ? colors.gold : colors.brand}
              stopPropagation
              onPress={() => onPressPin?.(pin.id)}
            />
          ))}
        </MapView>
      </View>
      <MapboxAttribution />
    </View>
  );
}
