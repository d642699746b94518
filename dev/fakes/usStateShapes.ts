import type { Coordinates } from '@dockmile/domain/geometry';
import { feature } from 'topojson-client';
import usAtlas from 'us-atlas/states-10m.json';

export interface Point {
  x: number;
  y: number;
}

interface StateShape {
  name: string;
  center: Point;
  svgPath: string;
}

/** Web Mercator, in units of one degree of longitude, with y increasing southward. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return { x: lng, y: (-Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return { lat: (Math.atan(Math.sinh((-y * Math.PI) / 180)) * 180) / Math.PI, lng: x };
}

/** Projects the US Census Bureau's state boundaries, as packaged by us-atlas. */
export function createStateShapes(): StateShape[] {
  const topology = usAtlas as unknown as Parameters<typeof feature>[0];
  const { states } = topology.objects;
  if (states?.type !== 'GeometryCollection') throw new Error('us-atlas has no states collection');

  return feature(topology, states).features.map(({ geometry, properties }) => {
    const polygons = [
      ...(geometry.type === 'Polygon' ? [geometry.coordinates] : []),
      ...(geometry.type === 'MultiPolygon' ? geometry.coordinates : []),
    ];
    const rings = polygons
      .flat()
      .map((ring) => ring.map(([lng = 0, lat = 0]) => projectCoordinates({ lat, lng })))
      .sort((left, right) => right.length - left.length);
    return {
      name: String(properties?.name),
      center: findCenter(rings[0] ?? []),
      svgPath: rings
        .map((ring) => `M${ring.map(({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`).join('L')}Z`)
        .join(''),
    };
  });
}

function findCenter(points: Point[]): Point {
  const findMidrange = (values: number[]): number =>
    (Math.min(...values) + Math.max(...values)) / 2;
  return { x: findMidrange(points.map(({ x }) => x)), y: findMidrange(points.map(({ y }) => y)) };
}
