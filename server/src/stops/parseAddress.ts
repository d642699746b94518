import { calculateDistanceMeters, type Coordinates } from '@dockmile/domain/geometry';

import { findCity, findStateCode, findZipCode, type Locality, splitWords } from './zipTable';

interface ParsedAddress {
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
const STATE_AND_ZIP_CODE = / ([a-z]{2}) (\d{5})\b/g;
/** These state codes also end street names, as Court and Northeast. */
const AMBIGUOUS_STATE_WORD = /^(?:ct|ne)$/;
const MAX_NAME_WORD_COUNT = 5;
const LOCALITY_RADIUS_METERS = 60_000;

/** Reads the ZIP code, state and city from the end of a US address. Each part is optional. */
export function parseAddress(address: string): ParsedAddress {
  const text = removeTrailingNote(splitWords(address).join(' ')).replace(COUNTRY_SUFFIX, '');
  const zipLocality = findZipCode(ZIP_CODE_SUFFIX.exec(text)?.[1] ?? '');
  const words = splitWords(text.replace(ZIP_CODE_SUFFIX, '').trim().replace(COUNTRY_SUFFIX, ''));
  const [state] = matchSuffixes(words, findStateCode);
  if (zipLocality && (!state || state.value === zipLocality.stateCode)) {
    return resolveZipCode(address, state?.precedingWords ?? words, zipLocality);
  }

  const [city] = state ? matchCities(address, state.precedingWords, state.value) : [];
  if (city) return { streetWords: city.precedingWords, locality: city.value };
  if (zipLocality && AMBIGUOUS_STATE_WORD.test(words.at(-1) ?? '')) {
    return { streetWords: words, locality: zipLocality };
  }
  return { streetWords: splitWords(text), locality: null };
}

export function isNearLocality(coordinates: Coordinates, locality: Locality): boolean {
  return calculateDistanceMeters(coordinates, locality) <= LOCALITY_RADIUS_METERS;
}

/** Removes what follows the last city, state and ZIP code, such as a dock or phone number. */
function removeTrailingNote(text: string): string {
  const lastMatch = [...text.matchAll(STATE_AND_ZIP_CODE)].findLast((match) => {
    const [, stateCode = '', zipCode = ''] = match;
    if (findZipCode(zipCode)?.stateCode !== stateCode.toUpperCase()) return false;
    const precedingWords = splitWords(text.slice(0, match.index));
    return matchSuffixes(precedingWords, (city) => findCity(city, stateCode)).length > 0;
  });
  return lastMatch ? text.slice(0, lastMatch.index + lastMatch[0].length) : text;
}

/** A ZIP code far from the city that `words` ends with is treated as mistyped. */
function resolveZipCode(address: string, words: string[], zipLocality: Locality): ParsedAddress {
  const cities = matchCities(address, words, zipLocality.stateCode);
  const consistentCity =
    cities.find(({ value }) => value.city === zipLocality.city) ??
    cities.find(({ value }) => isNearLocality(value, zipLocality));
  if (consistentCity) return { streetWords: consistentCity.precedingWords, locality: zipLocality };

  // Only a whole segment overrides the ZIP code: Farmers Branch must not match a distant Branch.
  const distantCity = cities.find(({ precedingWords }) =>
    splitSegments(address).includes(words.slice(precedingWords.length).join(' ')),
  );
  if (!distantCity) return { streetWords: words, locality: zipLocality };
  return { streetWords: distantCity.precedingWords, locality: distantCity.value };
}

/** A name cannot span segments, so `Robert St S, St Paul` does not match South St. Paul. */
function matchCities(address: string, words: string[], stateCode: string): SuffixMatch<Locality>[] {
  const segments = splitSegments(address);
  return matchSuffixes(words, (name) =>
    segments.some((segment) => segment.includes(name)) ? findCity(name, stateCode) : null,
  );
}

function splitSegments(address: string): string[] {
  return address.split(/[,\n]/).map((segment) => splitWords(segment).join(' '));
}

/** Returns the suffixes of `words` for which `findValue` has a result, longest first. */
function matchSuffixes<Value>(
  words: string[],
  findValue: (suffix: string) => Value | null,
): SuffixMatch<Value>[] {
  const matches: SuffixMatch<Value>[] = [];
  const startIndex = Math.max(0, words.length - MAX_NAME_WORD_COUNT);
  for (let index = startIndex; index < words.length; index += 1) {
    const value = findValue(words.slice(index).join(' '));
    if (value) matches.push({ value, precedingWords: words.slice(0, index) });
  }
  return matches;
}
