import type { FunctionComponent } from 'react';

import type { FakeBilling } from '../../fakes/billing';

export const BillingPanel: FunctionComponent<{ billing: FakeBilling }> = () => null;
