import { HttpError } from '../http/errors';
import type { Extractor } from './extractor';

export function createDocumentExtractor(): Extractor {
  return {
    extractFields: () =>
      Promise.reject(new HttpError(501, 'not_implemented', 'Extraction is not implemented')),
    close: () => Promise.resolve(),
  };
}
