/** The review form highlights a field whose confidence is below this value. */
export const LOW_CONFIDENCE_THRESHOLD = 0.6;

/** A field that was not found is null. Dates are `YYYY-MM-DD` and times are local `HH:mm`. */
export interface ExtractedFields {
  documentType: 'rate_con' | 'bol' | null;
  brokerName: string | null;
  brokerEmail: string | null;
  /** The load number comes first. */
  referenceNumbers: string[] | null;
  rateCents: number | null;
  pickupFacilityName: string | null;
  pickupAddress: string | null;
  pickupDate: string | null;
  pickupStartTime: string | null;
  pickupEndTime: string | null;
  deliveryFacilityName: string | null;
  deliveryAddress: string | null;
  deliveryDate: string | null;
  deliveryStartTime: string | null;
  deliveryEndTime: string | null;
  stopCount: number | null;
}

export interface ExtractionResult extends ExtractedFields {
  /** From 0 to 1, and 0 for a field that was not found. */
  confidence: Record<keyof ExtractedFields, number>;
}
