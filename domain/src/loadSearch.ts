import type { Load } from './load';
import type { Stop, StopKind } from './stop';

type SearchableLoad = Pick<Load, 'brokerName' | 'referenceNumbers'> &
  Record<StopKind, Pick<Stop, 'facilityName' | 'address' | 'cityState'>>;

/** Every term of `searchText` must occur in the load's searchable text or in its driver's name. */
export function matchesSearchText(
  load: SearchableLoad & Pick<Load, 'driver'>,
  searchText: string,
): boolean {
  const text = `${buildSearchableText(load)} ${normalizeText(load.driver?.name ?? '')}`;
  return splitSearchTerms(searchText).every((term) => text.includes(term));
}

function buildSearchableText({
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

function splitSearchTerms(text: string): string[] {
  return [...new Set(normalizeText(text).match(/[^\s,#]+/g))];
}

function normalizeText(text: string): string {
  // The iOS keyboard types a typographic apostrophe.
  return text.toLowerCase().replaceAll('’', "'");
}
