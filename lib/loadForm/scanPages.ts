import { type ExtractionResult, LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';

import type { HttpClient } from '@/apis/client';
import { ApiError } from '@/apis/errors';
import { extractFields } from '@/apis/extraction';
import type { LocalFile } from '@/services/picker';

import { getErrorMessage } from '../errorMessages';
import { type FieldReading, listFieldReadings, mergeReadings } from './fieldReadings';

export type ScanDocumentType = 'rate_con' | 'bol';

/** A page has neither `result` nor `failure` until it has been read. */
export interface ScanPage {
  file: LocalFile;
  result?: ExtractionResult;
  failure?: {
    /** `refused` is a file that the server will not store either. */
    kind: 'refused' | 'temporary' | 'empty';
    message: string;
  };
}

const FILE_REFUSAL_STATUSES = [413, 415, 422];

/** Never rejects: an error becomes the page's `failure`. */
export async function readPage(api: HttpClient, file: LocalFile): Promise<ScanPage> {
  try {
    const result = await extractFields(api, file);
    if (listFieldReadings(result).length > 0) return { file, result };
    return { file, failure: { kind: 'empty', message: 'No load details were found.' } };
  } catch (error) {
    const isRefused = error instanceof ApiError && FILE_REFUSAL_STATUSES.includes(error.status);
    const kind = isRefused ? 'refused' : 'temporary';
    return { file, failure: { kind, message: getErrorMessage(error) } };
  }
}

export function listDocumentReadings(pages: ScanPage[]): FieldReading[] {
  const readingsByPage = pages.map(({ result }) => (result ? listFieldReadings(result) : []));
  return readingsByPage.reduce(mergeReadings, []);
}

export function hasRate(pages: ScanPage[]): boolean {
  return pages.some(({ result }) => result !== undefined && result.rateCents !== null);
}

/** Drivers can open a BOL, so any page that might show the rate makes a rate confirmation. */
export function detectDocumentType(pages: ScanPage[]): ScanDocumentType {
  return pages.length > 0 && pages.every(isConfidentBol) && !hasRate(pages) ? 'bol' : 'rate_con';
}

/** Pages are read separately, so for several pages this is a lower bound. */
export function getStopCount(pages: ScanPage[]): number {
  return Math.max(0, ...pages.map(({ result }) => result?.stopCount ?? 0));
}

function isConfidentBol({ result }: ScanPage): boolean {
  return (
    result?.documentType === 'bol' && result.confidence.documentType >= LOW_CONFIDENCE_THRESHOLD
  );
}
