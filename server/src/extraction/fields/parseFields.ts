import type { ExtractedFields, ExtractionResult } from '@dockmile/domain/extraction';

import { buildSegments } from '../layout/segments';
import type { Page } from '../page';
import { findBrokerName } from './brokerName';
import { findDocumentType } from './documentType';
import { findBrokerEmail } from './emails';
import { CONFIDENCE, type Field, type ParseContext } from './field';
import { findRate } from './rate';
import { findReferences } from './references';
import { findRouteFields, type RouteFields } from './stopFields';

type Fields = { [Name in keyof ExtractedFields]: Field<NonNullable<ExtractedFields[Name]>> | null };

/** The second stage: a pure function from positioned words to the fields of a load. */
export function parseFields(pages: Page[], context: ParseContext): ExtractionResult {
  const { carrier } = context;
  const segments = buildSegments(pages);
  const rateCents = findRate(segments);
  const documentType = findDocumentType(segments, rateCents !== null);
  const isBillOfLading = documentType?.value === 'bol';
  const route = findRouteFields(segments, context, isBillOfLading);
  const { pickup, delivery } = route;
  const brokerName = findBrokerName(segments, route.stops, carrier, isBillOfLading);
  return createResult({
    documentType,
    brokerName,
    brokerEmail: findBrokerEmail(segments, carrier),
    referenceNumbers: findReferences(segments, carrier, isBillOfLading, brokerName?.value),
    rateCents,
    pickupFacilityName: pickup.facilityName,
    pickupAddress: pickup.address,
    pickupDate: pickup.date,
    pickupStartTime: pickup.startTime,
    pickupEndTime: pickup.endTime,
    deliveryFacilityName: delivery.facilityName,
    deliveryAddress: delivery.address,
    deliveryDate: delivery.date,
    deliveryStartTime: delivery.startTime,
    deliveryEndTime: delivery.endTime,
    stopCount: countStops(route),
  });
}

function countStops({ stops, pickup, delivery }: RouteFields): Field<number> | null {
  if (stops.length === 0) return null;
  const endConfidences = [pickup, delivery].map(
    ({ address }) => address?.confidence ?? CONFIDENCE.doubtful,
  );
  return { value: stops.length, confidence: Math.min(CONFIDENCE.likely, ...endConfidences) };
}

function createResult(fields: Fields): ExtractionResult {
  const entries = Object.entries(fields);
  const values = entries.map(([name, field]) => [name, field?.value ?? null]);
  const confidences = entries.map(([name, field]) => [
    name,
    Number((field?.confidence ?? 0).toFixed(2)),
  ]);
  return { ...Object.fromEntries(values), confidence: Object.fromEntries(confidences) };
}
