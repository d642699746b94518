import { calculateDistanceMeters } from '@dockmile/domain/geometry';
import { distance } from 'fastest-levenshtein';

import { findCity, findZipCode, type Locality } from '../../stops/zipTable';
import { STREET_TYPES } from '../vocabulary/addresses';
import { CONFIDENCE } from './field';
import { compactText, isSimilarText } from './similarity';

export interface CityQuery {
  /** The address's lines up to the state, joined by newlines. */
  text: string;
  stateCode: string;
  zipCode: string | null;
  isOcr: boolean;
}

export interface CityMatch {
  city: string;
  /** The part of the query's text that precedes the city. */
  textBefore: string;
  /** Whether the ZIP table has the city. */
  isListed: boolean;
  confidence: number;
}

type Suffix = Pick<CityMatch, 'city' | 'textBefore'>;

const MAX_CITY_WORD_COUNT = 4;
/** A ZIP code has one name in the table, and also serves the towns around it. */
const MAX_CITY_TO_ZIP_METERS = 40_000;
const ENDS_WITH_DELIMITER = /(?:^|[\n,:;|•·(>→]|\s-)\s*$/;

/** Finds the city at the end of the text, and checks it against the state and the ZIP code. */
export function matchCity({ text, stateCode, zipCode, isOcr }: CityQuery): CityMatch | null {
  const suffixes = listSuffixes(text);
  const zipEntry = zipCode ? findZipCode(zipCode) : null;
  const zipLocality = zipEntry?.stateCode === stateCode ? zipEntry : null;
  const knownCities = suffixes.flatMap((suffix) => {
    const locality = findCity(suffix.city, stateCode);
    return locality ? [{ ...suffix, locality }] : [];
  });
  const unwrappedCities = knownCities.filter(({ city }) => !city.includes('\n'));
  const known =
    knownCities.find(({ textBefore }) => textBefore.endsWith(', ')) ??
    unwrappedCities.find(isDelimited) ??
    knownCities.find(({ locality }) => locality.city === zipLocality?.city) ??
    unwrappedCities[0];
  if (known) {
    const confidence = zipCode
      ? getZipCodeConfidence(known.locality, zipLocality, isOcr || !isDelimited(known))
      : CONFIDENCE.likely;
    return {
      city: known.city.replaceAll('\n', ' '),
      textBefore: known.textBefore,
      isListed: true,
      confidence,
    };
  }
  return zipLocality && matchUnlistedCity(suffixes, zipLocality, isOcr);
}

function matchUnlistedCity(
  suffixes: Suffix[],
  zipLocality: Locality,
  isOcr: boolean,
): CityMatch | null {
  const listedCity = { city: zipLocality.city, isListed: true };
  const misspelled = suffixes.findLast(({ city }) => isSimilarText(city, zipLocality.city));
  if (misspelled) return { ...misspelled, ...listedCity, confidence: CONFIDENCE.likely };
  const printed = suffixes.findLast(
    (suffix) =>
      isDelimited(suffix) ||
      STREET_TYPES.atEnd.test(suffix.textBefore) ||
      /\d\s$/.test(suffix.textBefore),
  );
  if (!printed) return null;
  const editCount = distance(compactText(printed.city), compactText(zipLocality.city));
  if (isOcr && editCount <= zipLocality.city.length / 2) {
    return { ...printed, ...listedCity, confidence: CONFIDENCE.uncertain };
  }
  return {
    ...printed,
    isListed: false,
    confidence: isOcr ? CONFIDENCE.uncertain : CONFIDENCE.likely,
  };
}

function getZipCodeConfidence(
  city: Locality,
  zipLocality: Locality | null,
  mayBeMisread: boolean,
): number {
  if (zipLocality?.city === city.city) return CONFIDENCE.confirmed;
  if (!zipLocality || calculateDistanceMeters(city, zipLocality) > MAX_CITY_TO_ZIP_METERS) {
    return CONFIDENCE.doubtful;
  }
  // A misread last digit, or a city that lost its first word, also gives a nearby ZIP code.
  return mayBeMisread ? CONFIDENCE.uncertain : CONFIDENCE.likely;
}

/** Returns the last one to four words of `text`, longest first. */
function listSuffixes(text: string): Suffix[] {
  const trimmedText = text.replace(/[\s,.;/|-]+$/, '');
  return [...trimmedText.matchAll(/(?<![\p{L}\d'])\p{L}/gu)]
    .slice(-MAX_CITY_WORD_COUNT)
    .map(({ index }) => ({ city: trimmedText.slice(index), textBefore: text.slice(0, index) }))
    .filter(({ city }) => /^[\p{L}\s.'-]{3,40}$/u.test(city));
}

function isDelimited({ textBefore }: Suffix): boolean {
  return ENDS_WITH_DELIMITER.test(textBefore);
}
