import type { FunctionComponent } from 'react';

import type { ServerAddresses } from '../../apiClient';
import type { FakeDevice } from '../../fakes/device';

export const TruckPanel: FunctionComponent<{ device: FakeDevice; server: ServerAddresses }> = () =>
  null;
