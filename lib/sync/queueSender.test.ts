import { dismissToast, useToastStore } from '@/store/toastStore';
import { buildLoadInput } from '@/tests/support/factories';
import { createErrorResponse, FAULTS, SLOW_RESPONSE_MS } from '@/tests/support/simulatedApi';
import { createSimulatedPhone, flushPromises } from '@/tests/support/simulatedPhone';

const REQUEST_TIMEOUT_MS = 15_000;

let phone, load, otherLoad, sender;

beforeEach(async () => {
  jest.useFakeTimers();
  dismissToast();
  phone = await createSimulatedPhone();
  [load, otherLoad] = phone.api.loads;
  sender = phone.member.writeQueue.sender;
});

function setFault(routePrefix, fault) {
  phone.api.chooseFault = (route) => (route.startsWith(routePrefix) ? fault : FAULTS.none);
}

function setRefusal(routePrefix, code) {
  setFault(routePrefix, () => createErrorResponse(409, code));
}

function countRequests(routePrefix) {
  return phone.api.requests.filter((route) => route.startsWith(routePrefix)).length;
}

describe('retries', () => {
  it('doubles the delay after each failure', async () => {
    setFault('PATCH', FAULTS.serverError);
    await phone.enqueueEdit(load, 'edit');

    await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000 + 15_999);

    expect(countRequests('PATCH')).toBe(4);
  });

  it("sends one load's write while another load's keeps failing", async () => {
    setFault(`PATCH /loads/${load.id}`, FAULTS.timeout);
    await phone.enqueueEdit(load, 'blocked');

    await phone.enqueueEdit(otherLoad, 'independent');
    await flushPromises();

    expect(phone.api.listMarkers(otherLoad.id)).toEqual(['independent']);
  });

  it('skips the backoff when a trigger follows a connection failure', async () => {
    setFault('PATCH', FAULTS.offline);
    await phone.enqueueEdit(load, 'edit');
    await flushPromises();
    setFault('PATCH', FAULTS.none);

    await sender.flushAll();

    expect(phone.api.listMarkers(load.id)).toEqual(['edit']);
  });

  it('retries at once when a trigger arrived during the request that timed out', async () => {
    setFault('PATCH', FAULTS.timeout);
    await phone.enqueueEdit(load, 'edit');
    await flushPromises();
    setFault('PATCH', FAULTS.none);

    sender.flushAll();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(phone.api.listMarkers(load.id)).toEqual(['edit']);
  });

  it('retries only once when every failing attempt causes a trigger', async () => {
    setFault('PATCH', async () => {
      await flushPromises();
      sender.flushAll();
      return FAULTS.offline();
    });
    await phone.enqueueEdit(load, 'edit');

    await sender.flushLoad(load.id);

    expect(countRequests('PATCH')).toBe(2);
  });

  it.each(['offline', 'serverError', 'rateLimited', 'proxyNotFound'])(
    'keeps the backoff of an upload that fails with %s, despite a trigger every second',
    async (faultName) => {
      setFault('PUT', FAULTS[faultName]);
      await phone.enqueuePhotos(load, ['photo']);

      for (let elapsedSeconds = 0; elapsedSeconds < 29; elapsedSeconds += 1) {
        await jest.advanceTimersByTimeAsync(1000);
        await sender.flushAll();
      }

      expect(countRequests('PUT')).toBe(4);
    },
  );

  it('skips the cooldown when the user asks to send', async () => {
    setFault('PUT', FAULTS.serverError);
    await phone.enqueuePhotos(load, ['photo']);
    await flushPromises();
    setFault('PUT', FAULTS.none);

    await sender.forceFlush();

    expect(phone.api.listMarkers(load.id)).toEqual(['photo']);
  });

  it('sends consecutive positions in one request, without passing another write', async () => {
    setFault('', FAULTS.offline);
    await phone.enqueuePosition(load, '2027-01-08T08:00:00.000Z');
    await phone.enqueuePosition(load, '2027-01-08T08:02:00.000Z');
    await phone.enqueueEdit(load, 'edit');
    await phone.enqueuePosition(load, '2027-01-08T08:04:00.000Z');
    await flushPromises();
    setFault('', FAULTS.none);
    phone.api.requests = [];

    await sender.flushAll();

    expect(phone.api.requests).toEqual([
      'POST /positions',
      `PATCH /loads/${load.id}`,
      'POST /positions',
    ]);
  });

  it('sends 120 positions in three requests, each small enough for a weak signal', async () => {
    const writes = Array.from({ length: 120 }, (_, index) => ({
      type: 'record_position',
      position: { lat: 39, lng: -100, recordedAt: new Date(index).toISOString() },
    }));

    await phone.member.writeQueue.enqueueWrites(load, writes);
    await flushPromises();

    expect(countRequests('POST /positions')).toBe(3);
  });
});

describe('refusals', () => {
  async function enqueueRefusedLoad() {
    const input = buildLoadInput();
    const { writeQueue } = phone.member;
    const capture = { type: 'rate_con', files: [phone.createPhoto('rate con')] };
    setRefusal('POST /loads', 'forbidden');
    await writeQueue.enqueueChanges(input, [
      { type: 'create_load', input },
      capture,
      { type: 'update_load', input: { brokerName: 'edit' } },
    ]);
    await flushPromises();
  }

  it('drops a refused write and sends the photo behind it', async () => {
    setRefusal('PATCH', 'load_paid');
    await phone.enqueueEdit(load, 'edit');

    await phone.enqueuePhotos(load, ['photo']);
    await flushPromises();

    expect(phone.api.listMarkers(load.id)).toEqual(['photo']);
  });

  it('rereads the load after a refusal, with no screen mounted', async () => {
    Object.assign(load, { status: 'cancelled', version: 2 });
    setRefusal('PATCH', 'invalid_status_transition');

    await phone.enqueueEdit(load, 'edit');
    await flushPromises();

    expect(phone.getVisibleLoad(load.id).status).toBe('cancelled');
  });

  it('shows why a load was not created, and not the errors of its later writes', async () => {
    await enqueueRefusedLoad();

    expect(useToastStore.getState().toast.message).toBe(
      'Load SF-48213: Only a dispatcher can do that.',
    );
  });

  it('keeps only the documents of a load that was not created', async () => {
    await enqueueRefusedLoad();

    expect(phone.listItems()).toMatchObject([
      { refusalCode: 'not_found', write: { type: 'add_document' } },
    ]);
  });

  it('names a refused document in its toast', async () => {
    setRefusal('PUT', 'file_too_large');

    await phone.enqueuePhotos(load, ['photo'], 'pod');
    await flushPromises();

    expect(useToastStore.getState().toast.message).toBe(
      'Load load-a: "POD" wasn\'t sent. The file is larger than 25 MB.',
    );
  });

  it('keeps a refused photo through a restart without sending it again', async () => {
    setRefusal('PUT', 'corrupt_file');
    await phone.enqueuePhotos(load, ['photo']);
    await flushPromises();

    await phone.restartProcess();
    await flushPromises();

    expect(phone.listDurableContents()).toEqual(['photo']);
    expect(countRequests('PUT')).toBe(1);
  });

  it('discards a document that the server never registered without an error', async () => {
    setRefusal('POST /documents', 'invalid_status_transition');
    await phone.enqueuePhotos(load, ['photo']);
    await flushPromises();
    dismissToast();

    await phone.member.writeQueue.discardDocument(phone.listItems()[0]);
    await flushPromises();

    expect(phone.listItems()).toEqual([]);
    expect(useToastStore.getState().toast).toBeNull();
  });

  it('shows nothing for a refusal that arrives after sign-out', async () => {
    setFault('PATCH', () => FAULTS.slowResponse(() => createErrorResponse(409, 'load_paid')));
    await phone.enqueueEdit(load, 'edit');
    await phone.sessionManager.signOut();

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(useToastStore.getState().toast).toBeNull();
  });
});
