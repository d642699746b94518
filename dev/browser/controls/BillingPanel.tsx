import type { ReactElement } from 'react';

import type { FakeBilling, FakePurchaseOutcome } from '../../fakes/billing';

const LABEL_BY_OUTCOME: Record<FakePurchaseOutcome, string> = {
  success: 'succeeds',
  cancelled: 'is cancelled',
  failure: 'fails',
  pending: 'sends a request, as in production',
};

export function BillingPanel({ billing }: { billing: FakeBilling }): ReactElement {
  return (
    <>
      <h3>Billing</h3>
      <label>
        A purchase{' '}
        <select
          defaultValue={billing.outcome}
          onChange={(event) => Object.assign(billing, { outcome: event.target.value })}
        >
          {Object.entries(LABEL_BY_OUTCOME).map(([outcome, label]) => (
            <option key={outcome} value={outcome}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </>
  );
}
