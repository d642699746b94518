import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polyline, Text as SvgText } from 'react-native-svg';

import { fontFamilies, palette } from '@/constants/theme';
import type { MapViewProps } from '@/services/MapView';

import { createStateShapes, type Point, projectCoordinates, unprojectPoint } from './usStateShapes';

// Jest reports no layout.
const DEFAULT_SIZE = { width: 360, height: 400 };
const MIN_PIXELS_PER_DEGREE_FOR_NAMES = 12;

/** Draws state outlines in place of tiles. Dragging pans the map. */
export function FakeMapView({
  region,
  pins = [],
  lines = [],
  onRegionChange,
}: MapViewProps): ReactElement {
  const [states] = useState(createStateShapes);
  const [{ width, height }, setSize] = useState(DEFAULT_SIZE);
  const [pan, setPan] = useState({ from: region, to: region });
  const previousTouch = useRef({ pageX: 0, pageY: 0 });

  const visibleRegion = pan.from === region ? pan.to : region;
  const center = projectCoordinates(visibleRegion);
  const projectedLatSpan = region.latSpan / Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(width / region.lngSpan, height / projectedLatSpan);
  const origin = convertToPixels({ x: 0, y: 0 });

  function convertToPixels({ x, y }: Point): Point {
    return {
      x: width / 2 + (x - center.x) * pixelsPerDegree,
      y: height / 2 + (y - center.y) * pixelsPerDegree,
    };
  }

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    previousTouch.current = { pageX, pageY };
  }

  function panMap(event: GestureResponderEvent): void {
    const coordinates = unprojectPoint({
      x: center.x - (event.nativeEvent.pageX - previousTouch.current.pageX) / pixelsPerDegree,
      y: center.y - (event.nativeEvent.pageY - previousTouch.current.pageY) / pixelsPerDegree,
    });
    recordTouch(event);
    setPan({ from: region, to: { ...region, ...coordinates } });
  }

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={recordTouch}
      onResponderMove={panMap}
      onResponderRelease={() => onRegionChange?.(visibleRegion)}
    >
      <Svg aria-hidden width={width} height={height}>
        <G transform={`translate(${origin.x} ${origin.y}) scale(${pixelsPerDegree})`}>
          <Path
            d={states.map(({ svgPath }) => svgPath).join('')}
            fill={palette.raised}
            stroke={palette.controlBorder}
            strokeWidth={1 / pixelsPerDegree}
          />
        </G>
        {pixelsPerDegree > MIN_PIXELS_PER_DEGREE_FOR_NAMES &&
          states.map((state) => (
            <SvgText
              key={state.name}
              {...convertToPixels(state.center)}
              textAnchor="middle"
              fontFamily={fontFamilies.regular}
              fontSize={12}
              fill={palette.textMuted}
              opacity={0.6}
            >
              {state.name}
            </SvgText>
          ))}
        {lines.map(({ id, points }) => (
          <Polyline
            key={id}
            points={points
              .map(projectCoordinates)
              .map(convertToPixels)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={palette.action}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {pins.map(({ id, coordinates, label, content, anchorY, onPress, ...layout }) => {
        const { x, y } = convertToPixels(projectCoordinates(coordinates));
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={onPress}
            style={[
              styles.pin,
              layout,
              { left: x - layout.width / 2, top: y - layout.height * anchorY },
            ]}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  pin: { position: 'absolute' },
});
