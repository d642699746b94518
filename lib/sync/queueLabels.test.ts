import { summarizeItems } from './queueLabels';

const photo = { write: { type: 'add_document', input: { mime: 'image/jpeg' } } };
const pdf = { write: { type: 'add_document', input: { mime: 'application/pdf' } } };
const acceptance = { write: { type: 'accept_load' } };
const position = { write: { type: 'record_position' } };

it.each([
  ['2 photos, 1 update', [acceptance, position, position, photo, photo]],
  ['2 documents', [photo, pdf]],
  ['', [position, position]],
])('summarizes items as "%s", without counting positions', (expectedSummary, items) => {
  expect(summarizeItems(items)).toBe(expectedSummary);
});
