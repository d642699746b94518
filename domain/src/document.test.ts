import { expect, it } from 'vitest';

import { getPodProgress } from './document';

const buildPage = (pageCount, uploaded = true) => ({ type: 'pod', pageCount, uploaded });

it('expects the pages that a capture announced but has not registered', () => {
  expect(getPodProgress([buildPage(3)])).toEqual({ uploadedCount: 1, expectedCount: 3 });
});

it('adds up the pages of separate captures', () => {
  const documents = [buildPage(1), buildPage(3), buildPage(3, false)];

  expect(getPodProgress(documents)).toEqual({ uploadedCount: 2, expectedCount: 4 });
});

it('ignores other document types', () => {
  expect(getPodProgress([{ ...buildPage(1), type: 'bol' }])).toEqual({
    uploadedCount: 0,
    expectedCount: 0,
  });
});
