import { describe, expect, it } from 'vitest';

import { createDispatchedLoad, createTestCarrier } from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();

async function readLoadAsDriver(companyRateCents: number | null, loadTerms = {}) {
  const carrier = await createTestCarrier(server);
  await carrier.admin.patch('/company', { detentionHourlyRateCents: companyRateCents });
  const { id } = await createDispatchedLoad(carrier, loadTerms);
  return carrier.driver.get(`/loads/${id}`);
}

describe("detentionFreeMinutes in a driver's view", () => {
  it.each([
    ['null without any rate', null, {}, null],
    ['null for a load with free time and no rate', null, { detentionFreeMinutes: 60 }, null],
    ["the company's free time under the company's rate", 6000, {}, 120],
    [
      "the company's free time under the load's rate",
      null,
      { detentionHourlyRateCents: 7500 },
      120,
    ],
    ["the load's own free time, even when that is 0", 6000, { detentionFreeMinutes: 0 }, 0],
  ])('is %s', async (_description, companyRateCents, loadTerms, expectedMinutes) => {
    const load = await readLoadAsDriver(companyRateCents, loadTerms);

    expect(load.detentionFreeMinutes).toBe(expectedMinutes);
  });

  it("comes without the load's hourly rate", async () => {
    const load = await readLoadAsDriver(6000, { detentionHourlyRateCents: 7500 });

    expect(load.detentionHourlyRateCents).toBeNull();
  });
});
