import type { ExtractedFields, ExtractionResult } from '@dockmile/domain/extraction';

const EMPTY_FIELDS: ExtractedFields = {
  documentType: null,
  brokerName: null,
  brokerEmail: null,
  referenceNumbers: null,
  rateCents: null,
  pickupFacilityName: null,
  pickupAddress: null,
  pickupDate: null,
  pickupStartTime: null,
  pickupEndTime: null,
  deliveryFacilityName: null,
  deliveryAddress: null,
  deliveryDate: null,
  deliveryStartTime: null,
  deliveryEndTime: null,
  stopCount: null,
};

/** Each of `fields` has a confidence of 0.9, unless `confidenceOverrides` names it. */
export function buildExtractionResult(
  fields: Partial<ExtractedFields>,
  confidenceOverrides = {},
): ExtractionResult {
  const confidence = Object.fromEntries(
    Object.keys(EMPTY_FIELDS).map((name) => [name, name in fields ? 0.9 : 0]),
  );
  return { ...EMPTY_FIELDS, ...fields, confidence: { ...confidence, ...confidenceOverrides } };
}
