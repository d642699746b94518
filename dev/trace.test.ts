import { expect, it } from 'vitest';

import { createDispatchedLoad, createTestCarrier } from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

import { parseTrace, replayTrace } from './trace';

const server = await startTestServer();

const TRACE_CSV = `recordedAt,lat,lng
2020-03-02T08:00:00Z,39.7842,-104.9317
2020-03-02T08:30:00Z,39.7842,-104.9317
2020-03-02T08:35:00Z,39.7842,-104.9
2020-03-02T19:00:00Z,39.0881,-94.6889
`;

it("reports a replayed trace's GPS events in the trace's own time", async () => {
  const carrier = await createTestCarrier(server);
  const load = await createDispatchedLoad(carrier);

  const events = await replayTrace(carrier.driver, load, parseTrace(TRACE_CSV));

  expect(events).toMatchObject([
    { to: 'at_pickup', at: '2020-03-02T08:00:00.000Z' },
    { to: 'loaded', at: '2020-03-02T08:35:00.000Z' },
    { to: 'at_delivery', at: '2020-03-02T19:00:00.000Z' },
  ]);
});

it('names the row that is not a position', () => {
  expect(() => parseTrace('recordedAt,lat,lng\nyesterday,39,-104')).toThrow('rowNumber=1');
});
