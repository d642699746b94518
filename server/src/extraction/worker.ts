import type { ExtractionResult } from '@dockmile/domain/extraction';

import { HttpError } from '../http/errors';
import type { ExtractionRequest } from './extractor';
import { readDocument } from './readDocument';

export interface ExtractionTask {
  request: ExtractionRequest;
  /** The epoch time at which the pool terminates this worker. */
  deadlineMs: number;
}

/** Structured cloning drops an Error's own properties, so an HttpError is returned as data. */
export type ExtractionOutcome =
  { result: ExtractionResult } | { error: Pick<HttpError, 'status' | 'code' | 'message'> };

export async function runExtraction(task: ExtractionTask): Promise<ExtractionOutcome> {
  try {
    return { result: await readDocument(task.request, task.deadlineMs) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { error: { status: error.status, code: error.code, message: error.message } };
  }
}
