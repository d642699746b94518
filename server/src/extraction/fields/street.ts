import type { Span } from '../layout/spans';
import {
  ADDRESS_LABELS,
  COMPASS_POINTS,
  CONTACT_LABELS,
  FACILITY_LABELS,
  PLACEHOLDER_VALUES,
  STREET_START,
  STREET_TYPES,
  UNIT_TYPES,
} from '../vocabulary/addresses';
import { LEGAL_SUFFIXES } from '../vocabulary/companies';
import { WEEKDAYS } from '../vocabulary/stops';
import { DATE_PATTERN } from './dates';
import { removeStopHeading } from './headings';

export interface StreetBlock {
  facilityName: string | null;
  street: string | null;
}

const MAX_PART_LENGTH = 58;
const PART_DELIMITER = new RegExp(`[|•·;]|,(?! ?${LEGAL_SUFFIXES.source})| - (?=\\d)`, 'i');
const EMBEDDED_STREET = new RegExp(
  `(?<=^\\D+) (?=\\d{2,6} (?:\\S+ ){1,4}${STREET_TYPES.source})`,
  'i',
);
const TIME_OR_PHONE = /\d:\d\d|\d{3}\W{1,2}\d{3}\W\d{4}|^\d{1,4} ?(?:[ap]m|to \d)/i;

/** Splits the lines that precede a city into the facility's name and the street. */
export function parseStreetBlock(text: string): StreetBlock {
  const parts = text
    .split('\n')
    .filter((line) => !ADDRESS_LABELS.whole.test(line.replaceAll(',', '')))
    .flatMap((line) => line.split(PART_DELIMITER))
    .flatMap((part) => removeLabel(part).split(EMBEDDED_STREET))
    .filter((part) => part !== '' && part.length <= MAX_PART_LENGTH && !TIME_OR_PHONE.test(part));
  const streetIndex = findStreetIndex(parts);
  if (streetIndex < 0) return { street: null, facilityName: selectFacilityName(parts) };
  const [firstPart = '', ...laterParts] = parts.slice(streetIndex, streetIndex + 3);
  return {
    street: laterParts.reduce(appendStreetPart, firstPart),
    facilityName: selectFacilityName(parts.slice(0, streetIndex)),
  };
}

/** Whether the words after a number name a street. */
export function isHouseNumber({ textAfter }: Span): boolean {
  return (
    /^ [a-z]/i.test(textAfter) && STREET_TYPES.anywhere.test(textAfter.split(' ', 5).join(' '))
  );
}

function removeLabel(part: string): string {
  if (CONTACT_LABELS.atStart.test(part)) return '';
  return removeStopHeading(part.trim())
    .replace(DATE_PATTERN, '')
    .replace(/^\D*(?:#? ?\d)?:(?!\d\d)/, '')
    .replace(ADDRESS_LABELS.atStart, '')
    .replace(FACILITY_LABELS.atStart, '')
    .replace(/^[^\w#]+/, '')
    .trim();
}

function findStreetIndex(parts: string[]): number {
  const typedIndex = parts.findLastIndex(
    (part) => STREET_START.test(part) && STREET_TYPES.anywhere.test(part),
  );
  if (typedIndex >= 0) return typedIndex;
  const numberedIndex = parts.findLastIndex((part) => STREET_START.test(part));
  if (numberedIndex >= 0) return numberedIndex;
  return parts.findLastIndex((part) => part.includes(' ') && STREET_TYPES.anywhere.test(part));
}

function appendStreetPart(street: string, part: string): string {
  if (UNIT_TYPES.atStart.test(part) || part.startsWith('#')) return `${street}, ${part}`;
  const isWrapped =
    STREET_TYPES.anywhere.test(part) ||
    COMPASS_POINTS.whole.test(part) ||
    UNIT_TYPES.atEnd.test(street);
  return isWrapped ? `${street} ${part}` : street;
}

function selectFacilityName(parts: string[]): string | null {
  const [name, nextPart] = parts.filter(
    (part) =>
      /[a-z][&-]?[a-z]/i.test(part) &&
      !PLACEHOLDER_VALUES.whole.test(part) &&
      !WEEKDAYS.whole.test(part),
  );
  if (!name || !nextPart) return name ?? null;
  const isWrapped = /[&-]$/.test(name) || !nextPart.includes(' ');
  return isWrapped ? `${name} ${nextPart}` : name;
}
