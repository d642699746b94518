import { readFileSync } from 'node:fs';

import { calculateDistanceMeters, type Coordinates } from '@dockmile/domain/geometry';

export interface Locality extends Coordinates {
  city: string;
  stateCode: string;
}

interface ZipTable {
  localitiesByZipCode: Map<number, Locality>;
  stateCodesByName: Map<string, string>;
}

const TABLE_URL = new URL('../../data/zipCodes.tsv', import.meta.url);

const CITY_WORD_ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
  ['heights', 'hts'],
  ['springs', 'spgs'],
]);

const { localitiesByZipCode, stateCodesByName } = readZipTable();
const localitiesByCityKey = Map.groupBy(localitiesByZipCode.values(), ({ city, stateCode }) =>
  createCityKey(city, stateCode),
);

/** Accepts a 5-digit ZIP code or a ZIP+4. */
export function findZipCode(zipCode: string): Locality | null {
  const digits = /^(\d{5})(?:[- ]?\d{4})?$/.exec(zipCode.trim())?.[1];
  return localitiesByZipCode.get(Number(digits)) ?? null;
}

/** Returns the centroid of the city's most central ZIP code. */
export function findCity(city: string, stateCode: string): Locality | null {
  const localities = localitiesByCityKey.get(createCityKey(city, stateCode));
  if (!localities) return null;
  return selectNearestLocality(localities, {
    lat: calculateMedian(localities.map(({ lat }) => lat)),
    lng: calculateMedian(localities.map(({ lng }) => lng)),
  });
}

export function findStateCode(nameOrCode: string): string | null {
  return stateCodesByName.get(createStateKey(nameOrCode)) ?? null;
}

export function listLocalities(): Iterable<Locality> {
  return localitiesByZipCode.values();
}

export function selectNearestLocality(
  localities: Locality[],
  origin: Coordinates,
): Locality | null {
  let nearestLocality: Locality | null = null;
  let minDistanceMeters = Infinity;
  for (const locality of localities) {
    const distanceMeters = calculateDistanceMeters(origin, locality);
    if (distanceMeters >= minDistanceMeters) continue;
    nearestLocality = locality;
    minDistanceMeters = distanceMeters;
  }
  return nearestLocality;
}

export function formatCityState({ city, stateCode }: Locality): string {
  return `${city}, ${stateCode}`;
}

/** Returns lowercase words without diacritics or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  return plainText.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

/** Omits spaces, because names such as La Porte and McAllen are written both ways. */
function createCityKey(city: string, stateCode: string): string {
  const words = splitWords(city).map((word) => CITY_WORD_ABBREVIATIONS.get(word) ?? word);
  return `${words.join('')} ${stateCode.toUpperCase()}`;
}

function createStateKey(nameOrCode: string): string {
  return splitWords(nameOrCode).join('');
}

function readZipTable(): ZipTable {
  const table: ZipTable = { localitiesByZipCode: new Map(), stateCodesByName: new Map() };
  const stateNamesByCode = new Map<string, string>();
  for (const row of readFileSync(TABLE_URL, 'utf8').trimEnd().split('\n')) {
    const [zipCode, city = '', stateCode = '', stateName = '', lat, lng] = row.split('\t');
    const locality = { city, stateCode, lat: Number(lat), lng: Number(lng) };
    table.localitiesByZipCode.set(Number(zipCode), locality);
    stateNamesByCode.set(stateCode, stateName);
  }
  for (const [stateCode, stateName] of stateNamesByCode) {
    table.stateCodesByName.set(createStateKey(stateCode), stateCode);
    table.stateCodesByName.set(createStateKey(stateName), stateCode);
  }
  return table;
}

function calculateMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? NaN;
}
