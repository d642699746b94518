import type { Coordinates } from '@dockmile/domain/geometry';
import Constants from 'expo-constants';
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  type LatLng,
  Marker,
  type MapMarker,
  Polyline,
  type Region,
  UrlTile,
} from 'react-native-maps';

import { palette } from '@/constants/theme';

/** A center, and the height and width around it in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapPin {
  id: string;
  coordinates: Coordinates;
  /** Read by screen readers. It must change whenever the appearance of `content` does. */
  label: string;
  content: ReactElement;
  width: number;
  height: number;
  /** The point of the pin that lies on `coordinates`, from 0 at its top to 1 at its bottom. */
  anchorY: number;
  /** Must stay the same for one `id`, because a change makes every marker flicker on iOS. */
  zIndex: number;
  onPress: () => void;
}

interface MapLine {
  id: string;
  points: Coordinates[];
}

export interface MapViewProps {
  /** Must stay the same while the map is mounted. */
  imagery: 'streets' | 'satellite';
  /** The camera moves only when this is a different object, so a rerender keeps the user's view. */
  region: MapRegion;
  pins?: readonly MapPin[];
  lines?: readonly MapLine[];
  /** Reports the visible region after each move. */
  onRegionChange?: (region: MapRegion) => void;
}

const MAPBOX_STYLE_BY_IMAGERY = { streets: 'dark-v11', satellite: 'satellite-streets-v12' };
// The URL and `tileSize` must name the same pixel size: iOS scrambles `@2x` tiles.
const TILE_SIZE_PIXELS = 512;

/** Returns null when the build lacks a key that the map needs. */
export function createDeviceMapView(): ComponentType<MapViewProps> | null {
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  // Android's map view crashes on mount without a Google Maps key, even for custom tiles.
  const canMountMap =
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidGoogleMapsKey === true;
  if (!mapboxToken || !canMountMap) return null;

  return function DeviceMapView(props) {
    return <MapboxMapView {...props} mapboxToken={mapboxToken} />;
  };
}

function MapboxMapView({
  mapboxToken,
  imagery,
  region,
  pins = [],
  lines = [],
  onRegionChange,
}: MapViewProps & { mapboxToken: string }): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(region);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Android ignores a camera command until the map is ready.
    if (!isReady || region === initialRegion) return;
    mapRef.current?.animateToRegion(convertToNativeRegion(region));
  }, [isReady, region, initialRegion]);

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(initialRegion)}
      // `none` hides the base map on Android, and `shouldReplaceMapContent` does on iOS.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(nativeRegion) => onRegionChange?.(convertToMapRegion(nativeRegion))}
    >
      <UrlTile
        urlTemplate={buildTileUrlTemplate(imagery, mapboxToken)}
        tileSize={TILE_SIZE_PIXELS}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {lines.map(({ id, points }) => (
        <Polyline
          key={id}
          coordinates={points.map(convertToLatLng)}
          strokeColor={palette.action}
          strokeWidth={2}
        />
      ))}
      {pins.map((pin) => (
        <PinMarker key={pin.id} pin={pin} />
      ))}
    </NativeMapView>
  );
}

function PinMarker({ pin }: { pin: MapPin }): ReactElement {
  const { coordinates, label, content, width, height, anchorY, zIndex, onPress } = pin;
  const markerRef = useRef<MapMarker>(null);
  // Android draws a marker from a bitmap, which it renews only after a layout change.
  useEffect(() => markerRef.current?.redraw(), [label]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      // Android reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      onPress={onPress}
    >
      {/* Android clips a marker's view if it has no fixed size or is flattened. */}
      <View accessible aria-label={label} collapsable={false} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
}

function buildTileUrlTemplate(imagery: MapViewProps['imagery'], mapboxToken: string): string {
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLE_BY_IMAGERY[imagery]}`;
  return `${styleUrl}/tiles/${TILE_SIZE_PIXELS}/{z}/{x}/{y}?access_token=${mapboxToken}`;
}

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToNativeRegion({ latSpan, lngSpan, ...center }: MapRegion): Region {
  return { ...convertToLatLng(center), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function convertToMapRegion(region: Region): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta };
}
