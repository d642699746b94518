import type { ReactElement } from 'react';

import type { ServerAddresses } from '../../apiClient';
import type { FakeDevice } from '../../fakes/device';
import { describeTestLogins } from '../../testLogins';
import { BillingPanel } from './BillingPanel';
import { ExternalAppsPanel } from './ExternalAppsPanel';
import { InboxPanel } from './InboxPanel';
import { Toggle } from './Toggle';
import { TruckPanel } from './TruckPanel';

function reloadWithMap(hasMap: boolean): void {
  sessionStorage.hasMap = String(hasMap);
  location.reload();
}

export function ControlPanel({
  device,
  server,
}: {
  device: FakeDevice;
  server: ServerAddresses;
}): ReactElement {
  const { network, picker, externalApps } = device;
  return (
    <>
      <h3>Test logins</h3>
      <pre>{describeTestLogins()}</pre>
      <InboxPanel server={server} />
      <h3>Phone</h3>
      <Toggle label="Online" onChange={(isOnline) => network.setOnline(isOnline)} />
      <Toggle
        label="Camera allowed"
        onChange={(isCameraAllowed) => Object.assign(picker, { isCameraAllowed })}
      />
      <Toggle
        label="Has a mail account"
        onChange={(hasMailAccount) => Object.assign(externalApps, { hasMailAccount })}
      />
      <Toggle
        label="Has map keys (reloads)"
        isInitiallyOn={device.services.MapView !== null}
        onChange={reloadWithMap}
      />
      <TruckPanel device={device} server={server} />
      <BillingPanel billing={device.billing} />
      <ExternalAppsPanel externalApps={externalApps} />
    </>
  );
}
