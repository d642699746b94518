import {
  type ExtractedFields,
  type ExtractionResult,
  LOW_CONFIDENCE_THRESHOLD,
} from '@dockmile/domain/extraction';
import { formatCents } from '@dockmile/domain/money';
import type { FieldPath } from 'react-hook-form';

import type { LoadFormValues } from './formSchema';

export type FieldName = Exclude<
  FieldPath<LoadFormValues>,
  'pickup' | 'delivery' | `${string}.pin${string}`
>;

/** The text that a scan found for one form field. */
export interface FieldReading {
  name: FieldName;
  text: string;
  isUncertain: boolean;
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

/**
 * Returns the reading to show after a page gave `next` for a field that holds `currentText`, or
 * null to leave the field alone. Text that the user entered or cleared always stays.
 */
export function resolveReading(
  currentText: string,
  previous: FieldReading | undefined,
  next: FieldReading,
): FieldReading | null {
  if (!previous) return currentText.trim() === '' ? next : null;
  if (currentText !== previous.text || next.isUncertain) return null;
  if (previous.isUncertain) return next;
  const hasConflict = next.text !== previous.text && CROSS_CHECKED_FIELDS.includes(next.name);
  return hasConflict ? { ...previous, isUncertain: true } : null;
}

function formatExtractedValue(value: ExtractedFields[keyof ExtractedFields]): string {
  if (Array.isArray(value)) return value.join(', ');
  return typeof value === 'number' ? formatCents(value) : (value ?? '');
}
