import { HOUR_MS, MINUTE_MS, shiftTimestamp } from '@dockmile/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestCarrier, createTestLoad, uploadTestDocument } from '../support/factories';
import { createTestInvoice } from '../support/invoiceFactories';
import { offsetNorth } from '../support/locations';
import { pickDateOrTime, pressButton, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';
import { waitForExternalRequest } from '../support/waitForExternalRequest';

// Phoenix is at UTC-7 all year.
const PHOENIX = { address: '4300 W Buckeye Rd, Phoenix, AZ 85043', lat: 33.437, lng: -112.152 };
const PHOENIX_OFFSET_MS = -7 * HOUR_MS;

/** Each trace lists pairs of minutes after the appointment and meters from the pickup. */
// prettier-ignore
const TRACES = {
  waiting: [[-20, 50], [-18, 50]],
  departed: [[-20, 50], [-18, 50], [209, 400], [210, 700]],
  departedInFreeTime: [[-20, 50], [-18, 50], [59, 400], [60, 700]],
  positionGap: [[-20, 50], [-18, 50], [30, 50], [360, 300_000]],
  late: [[20, 50], [22, 50]],
};

async function createTrackedLoad(trace, { elapsedMinutes = 400, hourlyRateCents = 6000 } = {}) {
  const { admin, driver } = await createTestCarrier(server);
  await admin.patch('/company', { detentionHourlyRateCents: hourlyRateCents });
  const now = new Date().toISOString();
  const getTimestamp = (minutes) => shiftTimestamp(now, (minutes - elapsedMinutes) * MINUTE_MS);
  const [localDate, localStartTime] = getPhoenixDateAndTime(getTimestamp(0));
  const load = await createTestLoad(admin, { pickup: { ...PHOENIX, localDate, localStartTime } });
  const occurredAt = getTimestamp(-60);
  await admin.post(`/loads/${load.id}/assign`, { driverId: driver.user.id, occurredAt });
  await driver.post(`/loads/${load.id}/accept`, { occurredAt });
  const positions = trace.map(([minutes, distanceMeters]) => ({
    loadId: load.id,
    recordedAt: getTimestamp(minutes),
    ...offsetNorth(PHOENIX, distanceMeters),
  }));
  await driver.post('/positions', { positions });
  return { admin, driver, load, getTimestamp };
}

function getPhoenixDateAndTime(timestamp: string) {
  return shiftTimestamp(timestamp, PHOENIX_OFFSET_MS).slice(0, 16).split('T');
}

function openAsAdmin({ admin, load }) {
  return renderApp({ client: admin, url: `/loads/${load.id}` });
}

function openAsDriver({ driver, load }) {
  return renderApp({ client: driver, url: `/loads/${load.id}/drive` });
}

async function submitDeparture(timestamp: string) {
  const [date, time] = getPhoenixDateAndTime(timestamp);
  await pressButton('No, enter the time');
  await pickDateOrTime('Departure date', date);
  await pickDateOrTime('Departure time', time);
  await pressButton('Save departure');
}

describe('detention clock', () => {
  it('is hidden for a carrier without an hourly rate', async () => {
    await openAsAdmin(await createTrackedLoad(TRACES.departed, { hourlyRateCents: null }));

    await screen.findAllByText(/Phoenix/);
    expect(screen.queryByText('Detention')).toBeNull();
  });

  it('shows an admin $90.00 for 90 billable minutes at $60', async () => {
    await openAsAdmin(await createTrackedLoad(TRACES.departed));

    expect((await screen.findByText('1 hr 30 min over')).parent).toHaveTextContent(/\$90\.00$/);
  });

  it('shows a driver the billable time without any amount', async () => {
    await openAsDriver(await createTrackedLoad(TRACES.departed));

    await screen.findByText('1 hr 30 min over');
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('collapses a stop that was left within free time', async () => {
    await openAsAdmin(await createTrackedLoad(TRACES.departedInFreeTime));

    await screen.findByText('Left within free time');
    expect(screen.queryByText('Free until')).toBeNull();
  });

  it('offers the correction of a collapsed stop once it is expanded', async () => {
    await openAsAdmin(await createTrackedLoad(TRACES.departedInFreeTime));

    await pressButton(/Left within free time/);

    expect(screen.getByRole('button', { name: 'Correct pickup out time' })).toBeOnTheScreen();
  });

  it('explains that a late arrival earns none', async () => {
    await openAsAdmin(await createTrackedLoad(TRACES.late));

    expect(await screen.findByText(/arrived after the appointment/)).toBeOnTheScreen();
  });

  it('warns about a position gap while it runs', async () => {
    await openAsAdmin(await createTrackedLoad(TRACES.waiting));

    expect(await screen.findByText(/The truck may have left/)).toBeOnTheScreen();
  });
});

describe('detention notice', () => {
  it('is not offered with more than 30 minutes of free time left', async () => {
    await openAsAdmin(await createTrackedLoad(TRACES.waiting, { elapsedMinutes: 30 }));

    await screen.findByText(/free time left/);
    expect(screen.queryByRole('button', { name: 'Notify broker' })).toBeNull();
  });

  it('is not offered to a driver', async () => {
    await openAsDriver(await createTrackedLoad(TRACES.waiting));

    await screen.findByText('Clock running');
    expect(screen.queryByRole('button', { name: 'Notify broker' })).toBeNull();
  });

  it("opens an email to the broker with the load's tracking link", async () => {
    const scenario = await createTrackedLoad(TRACES.waiting, { elapsedMinutes: 100 });
    const device = await openAsAdmin(scenario);

    await pressButton('Notify broker');

    const draft = await waitForExternalRequest(device, 'compose_mail');
    const { trackingToken } = await scenario.admin.get(`/loads/${scenario.load.id}`);
    expect(draft).toMatchObject({
      recipients: ['ap@summitfreight.test'],
      body: expect.stringContaining(`/t/${trackingToken}`),
    });
  });
});

describe('uncertain departure', () => {
  it('is stored as the last position inside when the driver confirms it', async () => {
    const scenario = await createTrackedLoad(TRACES.positionGap);
    await openAsDriver(scenario);

    await pressButton('Yes, it left then');

    await waitFor(async () =>
      expect((await scenario.admin.get(`/loads/${scenario.load.id}`)).pickup).toMatchObject({
        departedAt: scenario.getTimestamp(30),
        departureSource: 'manual',
      }),
    );
  });

  it("becomes billable offline when it is corrected in the stop's time zone", async () => {
    const scenario = await createTrackedLoad(TRACES.positionGap);
    const device = await openAsAdmin(scenario);
    await screen.findByText('Departure not confirmed');
    await setOnline(device, false);

    await submitDeparture(scenario.getTimestamp(165));

    expect(await screen.findByText('$45.00')).toBeOnTheScreen();
  });

  it('rejects a time before the arrival', async () => {
    const scenario = await createTrackedLoad(TRACES.positionGap);
    await openAsAdmin(scenario);

    await submitDeparture(scenario.getTimestamp(-30));

    expect(await screen.findByText(/^Choose a time after the arrival/)).toBeOnTheScreen();
  });

  it('is not editable once the load is invoiced', async () => {
    const scenario = await createTrackedLoad(TRACES.positionGap);
    await uploadTestDocument(scenario.driver, scenario.load);
    await createTestInvoice(scenario.admin, scenario.load);

    await openAsAdmin(scenario);

    await screen.findByText('Departure not confirmed');
    expect(screen.queryByRole('button', { name: 'No, enter the time' })).toBeNull();
  });
});
