import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateDistanceMeters, coordinatesSchema } from './geometry';
import { parsePastedLocation } from './pastedLocation';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 1000 };

function formatDms(angle, positiveHemisphere, negativeHemisphere) {
  const deciseconds = Math.round(Math.abs(angle) * 36_000);
  const degrees = Math.floor(deciseconds / 36_000);
  const minutes = Math.floor((deciseconds % 36_000) / 600);
  const hemisphere = angle < 0 ? negativeHemisphere : positiveHemisphere;
  return `${degrees}°${minutes}'${(deciseconds % 600) / 10}"${hemisphere}`;
}

function formatPair({ lat, lng }) {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

it.each([
  '39.7842, -104.9317',
  ' (39.7842,-104.9317)\n',
  '39.7842 −104.9317',
  '\u200E39.7842, \u202A-104.9317\u202C',
  '39.78420° N, 104.93170° W',
  'n39.7842 w104.9317',
  `39°47'03.1"N 104°55'54.1"W`,
  '39°47′03.1″N, 104°55′54.1″W',
  `N 39° 47.052' W 104° 55.902'`,
  'geo:39.7842,-104.9317;u=35',
  'geo:0,0?q=39.7842,-104.9317(Dock)',
  'https://www.google.com/maps/@39.7842,-104.9317,17z',
  'https://www.google.com/maps/search/?api=1&query=39.7842%2C-104.9317',
  'https://www.google.com/maps/search/39.7842,+-104.9317?entry=tts',
  'Dock is here https://maps.google.com/?q=39.7842,-104.9317 100%',
  'https://maps.apple.com/?ll=39.7842,-104.9317&q=Dropped%20Pin',
])('reads %j', (text) => {
  expect(parsePastedLocation(text)).toEqual({
    type: 'coordinates',
    coordinates: { lat: expect.closeTo(39.7842, 4), lng: expect.closeTo(-104.9317, 4) },
  });
});

it.each([
  'https://www.google.com/maps/place/Acme/@39.7,-105.1,12z/data=!4m6!8m2!3d39.7842!4d-104.9317',
  'https://www.google.com/maps/place/Acme/@39.7,-105.1,12z/data=!3d39.1!4d-105.2!3d39.7842!4d-104.9317',
  'https://www.google.com/maps/dir/38.2,-104.6/39.7842,-104.9317/@39.0,-104.7,9z',
  'https://www.google.com/maps/dir/A/B/@39.0,-104.7,9z/data=!2m2!1d-104.6!2d38.2!2m2!1d-104.9317!2d39.7842',
  'https://maps.apple.com/place?center=39.7,-105.1&coordinate=39.7842%2C-104.9317',
  'https://maps.apple.com/?saddr=38.2,-104.6&daddr=39.7842,-104.9317',
])('prefers the selected pin in %s', (link) => {
  expect(parsePastedLocation(link).coordinates).toEqual({ lat: 39.7842, lng: -104.9317 });
});

it.each(['https://maps.app.goo.gl/Ab12Cd', 'goo.gl/maps/Ab12', 'https://maps.apple/p/Ab12'])(
  'identifies %s as a short link',
  (link) => {
    expect(parsePastedLocation(link)).toEqual({ type: 'short_link' });
  },
);

it.each([
  '',
  '4800 Dahlia St, Denver, CO 80216',
  '12, 34',
  '-104.9317, 39.7842',
  '50 N 100 W',
  `39°75'03"N 104°55'54"W`,
  'geo:0,0?q=Denver',
  'https://maps.apple.com/?q=Acme&sll=39.7,-105.1',
  'https://www.google.com/maps/search/warehouse/@39.7,-105.1,12z',
  'https://www.google.com/maps/dir/38.2,-104.6/Acme/@39.0,-104.7,9z',
])('finds no location in %j', (text) => {
  expect(parsePastedLocation(text)).toEqual({ type: 'unrecognized' });
});

it('reads any formatted coordinates back to within 5 m', () => {
  const anyCoordinates = fc
    .record({
      lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
      lng: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
    })
    .filter(({ lat }) => Math.abs(lat) > 0.001);
  const anyFormatter = fc.constantFrom(
    formatPair,
    ({ lat, lng }) => `${formatDms(lat, 'N', 'S')} ${formatDms(lng, 'E', 'W')}`,
    (point) => `geo:${formatPair(point)}`,
    (point) => `https://maps.apple.com/?ll=${encodeURIComponent(formatPair(point))}`,
    (point) =>
      `https://google.com/maps/place/A/@1.5,2.5,9z/data=!3d${formatPair(point).replace(',', '!4d')}`,
  );

  fc.assert(
    fc.property(anyCoordinates, anyFormatter, (expected, formatCoordinates) => {
      const { coordinates } = parsePastedLocation(formatCoordinates(expected));
      expect(calculateDistanceMeters(coordinates, expected)).toBeLessThan(5);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns valid coordinates or none for any text', () => {
  const fragments =
    'geo:|https://|/@|?q=|!3d|!4d|/dir/|%|%00|%E2|%2C|,|-|95.5|39.7|°|N|W| |\0|\uD800';
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...fragments.split('|')) }),
  );

  fc.assert(
    fc.property(anyText, (text) => {
      const { coordinates } = parsePastedLocation(text);
      expect(coordinatesSchema.optional().safeParse(coordinates).success).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
