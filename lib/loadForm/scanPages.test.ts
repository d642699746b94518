import { ApiError, NetworkError } from '@/apis/errors';
import { buildExtractionResult } from '@/tests/support/buildExtractionResult';

import { detectDocumentType, readPage } from './scanPages';

const file = { uri: 'page.jpg', mime: 'image/jpeg' };

function buildPage(fields, confidence = {}) {
  return { file, result: buildExtractionResult(fields, confidence) };
}

describe('detectDocumentType', () => {
  const bolPage = buildPage({ documentType: 'bol' });

  it('returns bol for a confident BOL without a rate', () => {
    expect(detectDocumentType([bolPage])).toBe('bol');
  });

  it.each([
    ['an uncertain BOL', [buildPage({ documentType: 'bol' }, { documentType: 0.5 })]],
    ['a BOL with a rate', [buildPage({ documentType: 'bol', rateCents: 900 }, { rateCents: 0.2 })]],
    ['a BOL with an unread page', [bolPage, { file }]],
    ['a BOL with a rate confirmation page', [bolPage, buildPage({ documentType: 'rate_con' })]],
    ['no pages', []],
  ])('returns rate_con for %s', (_description, pages) => {
    expect(detectDocumentType(pages)).toBe('rate_con');
  });
});

describe('readPage', () => {
  it.each([
    ['refused', new ApiError(413, 'file_too_large', 'File is too large')],
    ['refused', new ApiError(422, 'password_protected_file', 'PDF is encrypted')],
    ['temporary', new ApiError(504, 'extraction_timeout', 'Extraction timed out')],
    ['temporary', new NetworkError('Request failed')],
  ])('returns a %s failure for %s', async (expectedKind, error) => {
    const page = await readPage({ uploadFile: () => Promise.reject(error) }, file);

    expect(page.failure.kind).toBe(expectedKind);
  });

  it('returns a failure for a result without any field', async () => {
    const page = await readPage({ uploadFile: async () => buildExtractionResult({}) }, file);

    expect(page.failure.kind).toBe('empty');
  });
});
