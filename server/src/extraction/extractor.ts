import type { Company } from '@dockmile/domain/company';
import type { ExtractionResult } from '@dockmile/domain/extraction';

export interface ExtractionRequest {
  bytes: Uint8Array;
  /** The signed-in company, which is never the broker or a stop. */
  carrier: Pick<Company, 'name' | 'address' | 'billingEmail' | 'mcNumber' | 'dotNumber'>;
  /** The company's local date, which completes a date printed without a year. */
  currentDate: string;
}

export interface Extractor {
  extractFields(request: ExtractionRequest): Promise<ExtractionResult>;
  /** Releases the workers. */
  close(): Promise<void>;
}
