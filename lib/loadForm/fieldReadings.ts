import {
  type ExtractedFields,
  type ExtractionResult,
  LOW_CONFIDENCE_THRESHOLD,
} from '@dockmile/domain/extraction';
import { formatCents } from '@dockmile/domain/money';
import { STOP_KINDS, type StopKind } from '@dockmile/domain/stop';

import type { FieldName } from './formSchema';

/** The text that a scan found for one form field. */
export interface FieldReading {
  name: FieldName;
  text: string;
  isUncertain: boolean;
  /** What a later page says, when it contradicts `text`. */
  conflictingText?: string;
}

const FIELD_SOURCES: [FieldName, keyof ExtractedFields][] = [
  ['brokerName', 'brokerName'],
  ['brokerEmail', 'brokerEmail'],
  ['referenceNumbers', 'referenceNumbers'],
  ['rateCents', 'rateCents'],
  ['pickup.facilityName', 'pickupFacilityName'],
  ['pickup.address', 'pickupAddress'],
  ['pickup.localDate', 'pickupDate'],
  ['pickup.localStartTime', 'pickupStartTime'],
  ['pickup.localEndTime', 'pickupEndTime'],
  ['delivery.facilityName', 'deliveryFacilityName'],
  ['delivery.address', 'deliveryAddress'],
  ['delivery.localDate', 'deliveryDate'],
  ['delivery.localStartTime', 'deliveryStartTime'],
  ['delivery.localEndTime', 'deliveryEndTime'],
];

/** A later page can hold the total of the charges, or the last of several stops. */
const CROSS_CHECKED_FIELDS: FieldName[] = ['rateCents', 'delivery.address'];

export function listFieldReadings(result: ExtractionResult): FieldReading[] {
  return FIELD_SOURCES.map(([name, source]) => ({
    name,
    text: formatExtractedValue(result[source]),
    isUncertain: result.confidence[source] < LOW_CONFIDENCE_THRESHOLD,
  })).filter(({ text }) => text !== '');
}

export function findReading(readings: FieldReading[], name: FieldName): FieldReading | undefined {
  return readings.find((reading) => reading.name === name);
}

/** Completes the readings of a document's earlier pages with those of its next page. */
export function mergeReadings(earlier: FieldReading[], next: FieldReading[]): FieldReading[] {
  // A stop's fields are kept or replaced together, so that no stop gets another's appointment.
  const conflictingStops = STOP_KINDS.filter((kind) => hasAddressConflict(earlier, next, kind));
  return FIELD_SOURCES.flatMap(([name]) => {
    const stopKind = conflictingStops.find((kind) => name.startsWith(kind));
    if (!stopKind || name === `${stopKind}.address`) {
      return selectReading(findReading(earlier, name), findReading(next, name)) ?? [];
    }
    return findReading(isStopReplaced(earlier, next, stopKind) ? next : earlier, name) ?? [];
  });
}

/**
 * Lists the texts to write to the form when its readings change from `previous` to `next`. Text
 * that the user entered or cleared stays.
 */
export function listFieldChanges(
  previous: FieldReading[],
  next: FieldReading[],
  getFieldText: (name: FieldName) => string,
): Pick<FieldReading, 'name' | 'text'>[] {
  return FIELD_SOURCES.flatMap(([name]) => {
    const previousText = findReading(previous, name)?.text ?? '';
    const text = findReading(next, name)?.text ?? '';
    const isEdited = getFieldText(name).trim() !== previousText;
    return isEdited || text === previousText ? [] : { name, text };
  });
}

function selectReading(earlier?: FieldReading, next?: FieldReading): FieldReading | undefined {
  if (!earlier || isMoreCertain(next, earlier)) return next;
  if (!next || next.isUncertain) return earlier;
  // Some documents name only the city on one page, and the street address on another.
  if (next.name.endsWith('.address') && includesText(next, earlier)) return next;
  const hasConflict = CROSS_CHECKED_FIELDS.includes(next.name) && !includesText(earlier, next);
  return hasConflict ? { ...earlier, conflictingText: next.text } : earlier;
}

function hasAddressConflict(
  earlier: FieldReading[],
  next: FieldReading[],
  stopKind: StopKind,
): boolean {
  const earlierAddress = findReading(earlier, `${stopKind}.address`);
  const nextAddress = findReading(next, `${stopKind}.address`);
  if (!earlierAddress || !nextAddress) return false;
  return !includesText(earlierAddress, nextAddress) && !includesText(nextAddress, earlierAddress);
}

function isStopReplaced(
  earlier: FieldReading[],
  next: FieldReading[],
  stopKind: StopKind,
): boolean {
  const name = `${stopKind}.address` as const;
  return isMoreCertain(findReading(next, name), findReading(earlier, name));
}

function isMoreCertain(reading?: FieldReading, other?: FieldReading): boolean {
  return reading?.isUncertain === false && other?.isUncertain === true;
}

function includesText(reading: FieldReading, other: FieldReading): boolean {
  return reading.text.toLowerCase().includes(other.text.toLowerCase());
}

function formatExtractedValue(value: ExtractedFields[keyof ExtractedFields]): string {
  if (Array.isArray(value)) return value.join(', ');
  return typeof value === 'number' ? formatCents(value) : (value ?? '');
}
