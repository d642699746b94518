import type { ExtractionRequest } from '../extractor';

export interface Field<Value> {
  value: Value;
  confidence: number;
}

export type ParseContext = Pick<ExtractionRequest, 'carrier' | 'currentDate'>;

/** The review form highlights the last two levels. */
export const CONFIDENCE = {
  /** Labeled, and confirmed by a second fact. */
  confirmed: 0.95,
  /** Labeled, and contradicted by nothing. */
  likely: 0.8,
  /** Inferred, or one of several readings. */
  uncertain: 0.5,
  /** Contradicted by a cross-check, or a last resort. */
  doubtful: 0.3,
};

export function limitConfidence<Value>(
  field: Field<Value> | null,
  maxConfidence: number,
): Field<Value> | null {
  return field && { value: field.value, confidence: Math.min(field.confidence, maxConfidence) };
}
