import type { Load } from '@dockmile/domain/load';
import { getCoordinates } from '@dockmile/domain/stop';
import { type ReactElement, useEffect, useReducer, useState } from 'react';

import type { LocationAccess } from '@/services/location';

import { ApiClient, type ServerAddresses } from '../../apiClient';
import type { FakeDevice } from '../../fakes/device';
import { interpolateCoordinates, TruckSimulator } from '../../truckSimulator';

const READING_INTERVAL_MS = 3000;
const ACCESS_OPTIONS: LocationAccess[] = [
  'always',
  'foreground',
  'approximate',
  'denied',
  'services_off',
];

interface TruckPanelProps {
  device: FakeDevice;
  server: ServerAddresses;
}

export function TruckPanel({ device, server }: TruckPanelProps): ReactElement {
  const { location } = device;
  const [truck] = useState(() => restoreTruck(device));
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');
  const [, rerenderPanel] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => simulateForegrounding(), []);
  useEffect(() => {
    if (isBusy) return;
    const timer = setInterval(() => {
      rerenderPanel();
      void truck.emitReading(location.currentCoordinates);
    }, READING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isBusy, location, truck]);

  /** `fraction` is 0 at the pickup of the in-transit load, and 1 at its delivery. */
  async function driveAlongRoute(fraction: number): Promise<void> {
    const token = (await device.services.tokenStorage.getToken()) ?? undefined;
    const { loads } = await new ApiClient(server, token).get<{ loads: Load[] }>('/my-loads');
    const load = loads.find(({ status }) => status === 'in_transit');
    const pickup = load && getCoordinates(load.pickup);
    const delivery = load && getCoordinates(load.delivery);
    if (!pickup || !delivery)
      throw new Error('The server has no in-transit load with located stops');
    await truck.driveTo(interpolateCoordinates(pickup, delivery, fraction));
  }

  async function runAction(action: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setErrorMessage('');
    await action().catch((error: Error) => setErrorMessage(error.message));
    setIsBusy(false);
  }

  const actions = {
    'Drive to pickup': () => driveAlongRoute(0),
    'Drive halfway': () => driveAlongRoute(0.5),
    'Drive to delivery': () => driveAlongRoute(1),
    'Park 2 min': () => truck.parkTruck(2),
    'Park 5 min': () => truck.parkTruck(5),
  };
  return (
    <section>
      <h3>Truck</h3>
      <label>
        Location permission{' '}
        <select
          defaultValue={location.promptAnswer}
          onChange={(event) => setAccess(device, event.target.value as LocationAccess)}
        >
          {ACCESS_OPTIONS.map((access) => (
            <option key={access}>{access}</option>
          ))}
        </select>
      </label>
      {Object.entries(actions).map(([label, action]) => (
        <button
          key={label}
          disabled={isBusy || !location.notice}
          onClick={() => void runAction(action)}
        >
          {label}
        </button>
      ))}
      <pre>
        {[
          location.notice?.title ?? 'Not tracking',
          ...device.notifications.listVisibleTitles(),
          errorMessage,
        ].join('\n')}
      </pre>
    </section>
  );
}

/** A reload restarts the app. The phone keeps its permission, its position and its clock. */
function restoreTruck({ location }: FakeDevice): TruckSimulator {
  const truck = new TruckSimulator(location, Number(sessionStorage.getItem('truckTimeMs')));
  Object.assign(location, JSON.parse(sessionStorage.getItem('fakeLocation') ?? '{}'));
  window.addEventListener('pagehide', () => {
    const { access, promptAnswer, currentCoordinates } = location;
    sessionStorage.fakeLocation = JSON.stringify({ access, promptAnswer, currentCoordinates });
    sessionStorage.truckTimeMs = String(truck.lastReadingTimeMs);
  });
  return truck;
}

/** Sets the answer to the first prompt. After that prompt, it acts as a change in Settings. */
function setAccess({ location }: FakeDevice, access: LocationAccess): void {
  location.promptAnswer = access;
  if (location.access === 'undetermined') return;
  location.access = access;
  simulateForegrounding();
}

/** Makes the app recheck its location access. */
function simulateForegrounding(): void {
  // react-native-web reports this event as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
