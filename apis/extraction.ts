import type { ExtractionResult } from '@dockmile/domain/extraction';

import type { LocalFile } from '@/services/picker';

import type { HttpClient } from './client';

// Longer than the server's 20 s limit, so that the server's own answer arrives first.
const EXTRACTION_TIMEOUT_MS = 25_000;

export function extractFields(api: HttpClient, file: LocalFile): Promise<ExtractionResult> {
  return api.uploadFile({
    method: 'POST',
    path: '/extract',
    file,
    idleTimeoutMs: EXTRACTION_TIMEOUT_MS,
    isInteractive: true,
  });
}
