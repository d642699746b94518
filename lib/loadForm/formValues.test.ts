import { buildLoad, buildStop } from '@/tests/support/buildLoad';

import { loadFormSchema } from './formSchema';
import { createFormValues } from './formValues';

it('gives an approximate stop no pin', () => {
  const load = buildLoad({ pickup: buildStop({ locationPrecision: 'approximate' }) });

  expect(createFormValues(load).pickup.pin).toBeNull();
});

it.each([0, 1, 100, 1439])('preserves detentionFreeMinutes=%i', (detentionFreeMinutes) => {
  const values = createFormValues(buildLoad({ detentionFreeMinutes }));

  expect(loadFormSchema.parse(values).detentionFreeMinutes).toBe(detentionFreeMinutes);
});
