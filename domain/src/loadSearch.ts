import type { Load } from './load';
import type { Stop, StopKind } from './stop';

type SearchableLoad = Pick<Load, 'brokerName' | 'referenceNumbers'> &
  Record<StopKind, Pick<Stop, 'facilityName' | 'address' | 'cityState'>>;

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
// The iOS keyboard types a typographic apostrophe.
const IGNORED_PUNCTUATION_PATTERN = /[-.'’]/g;

/** Every term of `searchText` must occur in the load's searchable text or in its driver's name. */
export function matchesSearchText(
  load: SearchableLoad & Pick<Load, 'driver'>,
  searchText: string,
): boolean {
  const text = `${buildSearchableText(load)} ${normalizeText(load.driver?.name ?? '')}`;
  return splitSearchTerms(searchText).every((term) => text.includes(term));
}

export function buildSearchableText({
  brokerName,
  referenceNumbers,
  pickup,
  delivery,
}: SearchableLoad): string {
  const stopFields = [pickup, delivery].flatMap((stop) => [
    stop.facilityName,
    stop.address,
    stop.cityState,
  ]);
  return splitSearchTerms([brokerName, ...referenceNumbers, ...stopFields].join(' ')).join(' ');
}

export function splitSearchTerms(text: string): string[] {
  return [...new Set(normalizeText(text).match(/[^\s,#]+/g))];
}

/** Removes case, accents and the punctuation that people omit, so `jb hunt` finds `J.B. Hunt`. */
export function normalizeText(text: string): string {
  const unaccentedText = text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
  return unaccentedText.toLowerCase().replace(IGNORED_PUNCTUATION_PATTERN, '');
}
