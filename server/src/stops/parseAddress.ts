import { calculateDistanceMeters } from '@dockmile/domain/geometry';

import { findCity, findStateCode, findZipCode, type Locality, splitWords } from './zipTable';

export interface ParsedAddress {
  /** The lowercase words before the city, or every word when `locality` is null. */
  streetWords: string[];
  locality: Locality | null;
}

interface SuffixMatch<Value> {
  value: Value;
  precedingWords: string[];
}

const COUNTRY_SUFFIX = / (?:u ?s ?a?|united states(?: of america)?)$/;
const ZIP_CODE_SUFFIX = /(?<!\d|\b(?:box|suite|ste|unit|dock|door) )(\d{5})(?: ?\d{4})?$/;
const MAX_STATE_WORD_COUNT = 3;
const MAX_CITY_WORD_COUNT = 5;
/** A ZIP code further than this from the named city is treated as mistyped. */
const MAX_ZIP_CODE_DISTANCE_METERS = 60_000;

/** Reads the ZIP code, state and city from the end of a US address. Each part is optional. */
export function parseAddress(address: string): ParsedAddress {
  const text = splitWords(address).join(' ').replace(COUNTRY_SUFFIX, '');
  const zipLocality = findZipCode(ZIP_CODE_SUFFIX.exec(text)?.[1] ?? '');
  const words = splitWords(text.replace(ZIP_CODE_SUFFIX, '').trim().replace(COUNTRY_SUFFIX, ''));
  const state = matchLongestSuffix(words, MAX_STATE_WORD_COUNT, findStateCode);
  const isZipCodeInState = !state || state.value === zipLocality?.stateCode;

  if (zipLocality && isZipCodeInState) {
    return resolveZipCode(state?.precedingWords ?? words, zipLocality);
  }
  const city = state && matchCity(state.precedingWords, state.value);
  if (!city) return { streetWords: splitWords(text), locality: null };
  return { streetWords: city.precedingWords, locality: city.value };
}

function resolveZipCode(words: string[], zipLocality: Locality): ParsedAddress {
  const nearbyCity = matchLongestSuffix(words, MAX_CITY_WORD_COUNT, (name) => {
    const city = findCity(name, zipLocality.stateCode);
    if (!city) return null;
    return calculateDistanceMeters(city, zipLocality) <= MAX_ZIP_CODE_DISTANCE_METERS ? city : null;
  });
  if (nearbyCity) return { streetWords: nearbyCity.precedingWords, locality: zipLocality };

  const distantCity = matchCity(words, zipLocality.stateCode);
  if (!distantCity) return { streetWords: words, locality: zipLocality };
  const isSameCity = distantCity.value.city === zipLocality.city;
  return {
    streetWords: distantCity.precedingWords,
    locality: isSameCity ? zipLocality : distantCity.value,
  };
}

function matchCity(words: string[], stateCode: string): SuffixMatch<Locality> | null {
  return matchLongestSuffix(words, MAX_CITY_WORD_COUNT, (name) => findCity(name, stateCode));
}

function matchLongestSuffix<Value>(
  words: string[],
  maxWordCount: number,
  findValue: (suffix: string) => Value | null,
): SuffixMatch<Value> | null {
  for (let index = Math.max(0, words.length - maxWordCount); index < words.length; index += 1) {
    const value = findValue(words.slice(index).join(' '));
    if (value) return { value, precedingWords: words.slice(0, index) };
  }
  return null;
}
