import { parseAddress } from './parseAddress';
import { formatCityState, splitWords } from './zipTable';

const STREET_WORD_ABBREVIATIONS = new Map(
  Object.entries({
    avenue: 'ave',
    av: 'ave',
    boulevard: 'blvd',
    building: 'bldg',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    expressway: 'expy',
    freeway: 'fwy',
    highway: 'hwy',
    lane: 'ln',
    parkway: 'pkwy',
    place: 'pl',
    road: 'rd',
    route: 'rte',
    saint: 'st',
    street: 'st',
    terrace: 'ter',
    trail: 'trl',
    turnpike: 'tpke',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
  }),
);
/** Omitted from the key, so that `Suite 200` equals `#200`. */
const UNIT_DESIGNATORS = new Set(['suite', 'ste', 'unit']);
const HOUSE_NUMBER_AND_STREET =
  /(?<!\b(?:box|hwy|rte|exit|i|us) )\b(?:[nsew]\d+)?[nsew]?\d+[a-z]? \S/;

/** Returns text that is equal for different spellings of one address. */
export function createAddressKey(address: string): string {
  const { streetWords, locality } = parseAddress(address);
  const cityWords = locality ? splitWords(formatCityState(locality)) : [];
  return [...abbreviateStreetWords(streetWords), ...cityWords].join(' ');
}

export function hasStreetAddress(address: string): boolean {
  const { streetWords } = parseAddress(address);
  return HOUSE_NUMBER_AND_STREET.test(abbreviateStreetWords(streetWords).join(' '));
}

function abbreviateStreetWords(words: string[]): string[] {
  return words
    .filter((word) => !UNIT_DESIGNATORS.has(word))
    .map((word) => STREET_WORD_ABBREVIATIONS.get(word) ?? word);
}
