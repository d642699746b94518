import { hasPlausibleTime } from '@dockmile/domain/position';
import { afterEach, expect, it, vi } from 'vitest';

import { FakeLocation } from './fakes/location';
import { TruckSimulator } from './truckSimulator';

afterEach(() => vi.useRealTimers());

it('emits only readings that the server accepts during a 15-minute stop', async () => {
  vi.useFakeTimers();
  const location = Object.assign(new FakeLocation(), { access: 'always', notice: {} });
  const results = [];
  location.defineTask(async ([reading]) => {
    results.push(hasPlausibleTime(reading, new Date().toISOString()));
  });

  await Promise.all([new TruckSimulator(location).parkTruck(15), vi.runAllTimersAsync()]);

  expect(results).toEqual(Array(15).fill(true));
});
